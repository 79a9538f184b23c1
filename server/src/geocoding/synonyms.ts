/** Each line lists spellings that stand for one another, already folded. */
const SYNONYM_GROUPS = `
  avenida av ave avda
  rua r
  rodovia rod rodov via
  estrada est estr
  alameda al
  travessa tv trav
  praca pc pca
  largo lgo
  quadra q qd
  jardim jd jdm
  vila vl
  parque pq pque
  distrito dist distr
  industrial ind indl
  conjunto cj conj
  fazenda faz
  terminal term
  porto pto
  ponta pta
  campo cpo
  grande gde
  ribeirao rib
  aparecida ap
  sao s
  santo s sto
  santa s sta
  nossa n nsa
  senhora s sra
  francisco fco
  dom d
  dona d
  doutor dr
  doutora dra
  professor prof
  professora prof profa
  engenheiro eng
  padre pe
  presidente pres pte
  governador gov
  senador sen
  deputado dep
  prefeito pref
  vereador ver
  ministro min
  desembargador des
  conselheiro cons
  comendador com
  visconde visc
  marechal mal
  general gen gal
  brigadeiro brig
  almirante alm
  coronel cel
  major maj
  capitao cap
  tenente ten
  junior jr
  luis luiz
  sousa souza
  oeste doeste
  agua dagua
  1 um primeiro i
  2 dois ii
  3 tres iii
  4 quatro iv
  5 cinco
  6 seis vi
  7 sete vii
  8 oito viii
  9 nove ix
  10 dez
  11 onze xi
  12 doze xii
  13 treze xiii
  14 quatorze catorze xiv
  15 quinze xv
  16 dezesseis xvi
  17 dezessete
  18 dezoito
  19 dezenove
  20 vinte xx
  23 xxiii
  30 trinta`
  .trim()
  .split('\n')
  .map(line => line.trim().split(' '));

/** Short forms of whole names that are common in freight postings. */
const NICKNAMES = new Map([
  ['bh', 'belo horizonte'],
  ['bsb', 'brasilia'],
  ['cwb', 'curitiba'],
  ['floripa', 'florianopolis'],
  ['lem', 'luis eduardo magalhaes'],
  ['ns', 'nossa senhora'],
  ['sbc', 'sao bernardo campo'],
  ['sj', 's j'],
  ['sjc', 'sao jose campos'],
  ['sjp', 'sao jose pinhais'],
]);

/** Returns `word`, then every spelling that it can stand for. */
export function listSpellings(word: string): string[] {
  return [...new Set([word, ...SYNONYM_GROUPS.filter(group => group.includes(word)).flat()])];
}

export function expandNickname(word: string): string[] {
  return NICKNAMES.get(word)?.split(' ') ?? [word];
}
