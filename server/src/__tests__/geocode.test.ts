import { geocodeResponseSchema } from '../../../src/domain/routingApi';
import { createWorkspace, TOWNS } from '../../testing/testNetwork';

let workspace;
let server;

beforeAll(async () => {
  workspace = await createWorkspace();
  await workspace.buildGeodata();
  server = await workspace.startServer();
});

afterAll(() => workspace.dispose());

async function getLabels(query) {
  const response = await server.getSuggestions(query);
  return geocodeResponseSchema.parse(response.body).map(place => place.label);
}

it('returns the label and coordinates of a municipality', async () => {
  expect(await server.getSuggestions('Taubaté')).toEqual({
    status: 200,
    body: [{ label: 'Taubaté, SP', ...TOWNS.taubate }],
  });
});

describe.each([
  ['São Paulo, SP', ['sao paulo', 'SÃO PAULO', 'São Paulo, SP', ' sao  paulo / sp ', 'sao']],
  [
    'São José dos Campos, SP',
    ['s. j. dos campos', 'sao jose campos', 'sjc', 'sao jose ods campos'],
  ],
  ['Santo André, SP', ['sto andre', 'santo andre sao paulo']],
  ["Santa Bárbara d'Oeste, SP", ['santa barbara doeste', 'sta barbara do oeste']],
  ['Campinas, SP', ['campnas', 'campians', 'canpinas', 'campinass', 'Campinas - SP, Brasil']],
  ['Chapecó, SC', ['xapeco sc']],
  ['Três Rios, RJ', ['3 rios']],
  ['Juiz de Fora, MG', ['juiz de fora minas', 'juizdefora']],
  ['Porto Alegre, RS', ['porto al']],
  ['Aparecida, PB', ['aparecida pb', 'aparecida paraiba']],
  ['Aparecida, SP', ['12570-000']],
  ['Barão Geraldo, Campinas, SP', ['barao geraldo', 'barao geraldo campinas', 'barao gerlado']],
  ['Bela Vista, São Paulo, SP', ['bela vista']],
  ['Porto de Santos, Santos, SP', ['porto de santos', 'porto santos sp']],
  [
    'Avenida Paulista, Bela Vista, São Paulo, SP',
    [
      'av paulista',
      'Av. Paulista, 1578 - São Paulo/SP',
      'avenida paulsta sao paulo',
      '01310-100',
      'CEP 01.310-200',
      '01310',
    ],
  ],
  [
    'Rua Quinze de Novembro, Centro, Santos, SP',
    ['r. xv de novembro santos', 'rua 15 de novembro'],
  ],
  ['Rua Vinte e Cinco de Março, Centro, São Paulo, SP', ['rua 25 de marco nº 100 sao paulo']],
  [
    'Avenida Brasil, Jardim Guanabara, Campinas, SP',
    ['av brasil s/n campinas', 'campinas av brasil'],
  ],
  ['Avenida Brasil, Penha, Rio de Janeiro, RJ', ['av brasil penha', 'av brasil 500 penha rio']],
])('%s', (expectedLabel, queries) => {
  it.each(queries)('is the first suggestion for "%s"', async query => {
    expect((await getLabels(query))[0]).toBe(expectedLabel);
  });
});

it('ranks the larger of two homonyms first', async () => {
  expect(await getLabels('aparecida')).toEqual(['Aparecida, SP', 'Aparecida, PB']);
});

it('lists a street with several CEPs once', async () => {
  expect(await getLabels('avenida paulista')).toHaveLength(1);
});

it('offers the municipality of an unknown address', async () => {
  expect(await getLabels('fazenda boa esperança taubaté sp')).toEqual(['Taubaté, SP']);
});

it('prefers the named municipality to a homonymous street elsewhere', async () => {
  expect((await getLabels('av brasil 100 taubate'))[0]).toBe('Taubaté, SP');
});

it('offers the municipality of an unknown CEP in a known sector', async () => {
  expect(await getLabels('13073-999')).toEqual(['Campinas, SP']);
});

it.each(['', 'sa', ' sa ', '🚚🚚🚚', 'xyzzy', '99999-999'])(
  'finds nothing for "%s"',
  async query => {
    expect(await getLabels(query)).toEqual([]);
  },
);

it.each(['"taubate"', 'taubate*', '(taubate', '^taubate:', "taubate'; --", 'taubate\0'])(
  'reads %j as plain text',
  async query => {
    expect(await getLabels(query)).toEqual(['Taubaté, SP']);
  },
);

it('accepts 200 characters', async () => {
  expect((await server.getSuggestions('a 1 '.repeat(50))).status).toBe(200);
});

it.each([
  ['201 characters', `/geocode?q=${'a'.repeat(201)}`],
  ['a missing query', '/geocode'],
  ['a repeated query', '/geocode?q=santos&q=campinas'],
])('gives 400 for %s', async (_, path) => {
  expect(await server.sendRequest('GET', path)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^q: /) },
  });
});
