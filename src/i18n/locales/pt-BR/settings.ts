export const settingsTexts = {
  settings: {
    sections: {
      costs: 'Custos padrão',
      fleet: 'Frota',
      table: 'Tabela ANTT',
      general: 'Geral',
    },
    none: 'Nenhum',
    costsNote: 'Valem para os próximos cálculos. Os já salvos não mudam.',
    costs: {
      dieselPrice: { title: 'Preço padrão do diesel', hint: 'Quanto você paga no litro.' },
      consumptionKmL: {
        title: 'Consumo padrão',
        hint: 'Vale quando o cálculo não usa um veículo cadastrado.',
      },
      otherPerKm: {
        title: 'Custos padrão por km',
        hint: 'Pneus, manutenção e motorista. Não inclua o diesel.',
      },
      adValoremPct: { title: 'Ad valorem padrão', hint: 'O seguro, em % do valor da carga.' },
      marginPct: {
        title: 'Margem padrão',
        hint: 'Com 20%, um custo de R$\u00a01.000 vira R$\u00a01.200.',
      },
    },
    favourites: {
      title: 'Modalidades favoritas',
      none: 'Nenhuma',
      hint: 'As favoritas aparecem primeiro na lista. Um cálculo novo sempre começa na A.',
      done: 'Pronto',
    },
    issuer: 'Emissor do orçamento',
    issuerMissing: 'Preencher',
    language: { title: 'Idioma', device: 'Igual ao celular' },
    table: {
      scope: 'Tabelas {{modalities}} · desde {{validFrom, date}}',
      and: 'e',
      inForce: 'Em vigor',
      overdue: 'Pode estar desatualizada',
      superseded: 'Ato anterior',
      supersededNote:
        'O app ainda não tem as tabelas {{modalities}} da {{act}}. Confira esses pisos no site da ANTT.',
      noEdition:
        'A data do celular é anterior à tabela mais antiga do app, de {{date, date}}. Acerte a data.',
    },
  },
  vehicles: {
    title: 'Veículos',
    add: 'Adicionar veículo',
    emptyTitle: 'Nenhum veículo ainda',
    emptyMessage: 'Cadastre seu caminhão uma vez, e o cálculo já vem com os eixos e o consumo.',
    defaultBadge: 'Padrão',
    defaultVehicle: 'Veículo padrão',
    noDefaultHint: 'Informar os eixos em cada cálculo',
    deleteNamed: 'Excluir {{name}}',
    deleteTitle: 'Excluir veículo?',
    deleteMessage: '“{{name}}” será apagado deste celular. Os cálculos já salvos não mudam.',
    deleted: 'Veículo excluído',
    saved: 'Veículo salvo',
    blocked: {
      title: 'O veículo padrão não pode ser excluído',
      message: '“{{name}}” é o seu veículo padrão. Antes, escolha outro padrão ou nenhum.',
      confirm: 'Trocar o padrão',
    },
    form: {
      newTitle: 'Novo veículo',
      editTitle: 'Editar veículo',
      name: 'Nome',
      namePlaceholder: 'Ex.: Bitrem graneleiro',
      nameTooLong: 'Use até {{maxLength}} caracteres',
      plate: 'Placa',
      plateHint: 'Opcional. Mercosul ou modelo antigo.',
      plateInvalid: 'Use 7 letras e números, como ABC1D23 ou ABC-1234',
      consumptionHint: 'A média com o caminhão carregado.',
      refrigerated: 'Refrigerado',
      refrigeratedHint: 'Tem aparelho de frio',
      refrigerationHint: 'Quanto o aparelho gasta por hora ligado.',
      defaultHint: 'Já vem escolhido nos próximos cálculos',
    },
  },
  backup: {
    title: 'Cópia de segurança',
    intro:
      'Seus dados ficam só neste celular. Guarde uma cópia fora dele para não perder nada se ele sumir ou quebrar.',
    fileName: 'frete-firme-copia-{{date}}.json',
    kinds: {
      calculations: 'Cálculos',
      routes: 'Rotas',
      vehicles: 'Veículos',
      settings: 'Custos padrão e favoritas',
      preferences: 'Idioma e locais recentes',
      issuer: 'Emissor do orçamento',
      quoteSequence: 'Numeração dos orçamentos',
    },
    export: {
      title: 'Guardar uma cópia',
      message:
        'Um arquivo com tudo, inclusive os ajustes. Ele mostra seus custos e não tem senha: mande só para você.',
      save: 'Salvar arquivo',
      share: 'Enviar',
      saved: 'Cópia salva',
      failed: 'Não deu para criar a cópia. Confira o espaço livre do celular e tente de novo.',
      tooLarge:
        'Seus dados passam de {{maxMegabytes}} MB, o limite de uma cópia. Exclua cálculos antigos e tente de novo.',
      omitted_one: '1 item não pôde ser lido e ficou fora da cópia. Ele continua no celular.',
      omitted_other:
        '{{count}} itens não puderam ser lidos e ficaram fora da cópia. Eles continuam no celular.',
    },
    import: {
      title: 'Restaurar uma cópia',
      message:
        'Você confere o que vai entrar antes de confirmar. Nada é apagado. Arquivos de até {{maxMegabytes}} MB.',
      pick: 'Escolher arquivo',
      readFailed: 'Não deu para abrir o arquivo. Nada mudou; tente de novo.',
      previewTitle: 'Cópia de {{exportedAt, date}}',
      added_one: '1 novo',
      added_other: '{{count}} novos',
      updated_one: '1 atualizado',
      updated_other: '{{count}} atualizados',
      fromBackup: 'Da cópia',
      kept_one: '1 item fica como está: o do celular é igual ou mais recente.',
      kept_other: '{{count}} itens ficam como estão: os do celular são iguais ou mais recentes.',
      deletesNothing: 'Nada será apagado',
      confirm: 'Restaurar',
      imported: 'Cópia restaurada',
      interrupted:
        'A restauração parou no meio, sem apagar nada. Confira o espaço livre e toque em Restaurar para continuar.',
      upToDateTitle: 'Nada para restaurar',
      upToDateMessage: 'Este celular já tem tudo o que está nessa cópia.',
      refusedTitle: 'Arquivo recusado. Nada mudou.',
      refusals: {
        tooLarge: 'Ele passa de {{maxMegabytes}} MB, o limite de uma cópia.',
        empty: 'Ele está vazio. Baixe o arquivo de novo.',
        foreign: 'Ele não é uma cópia do Frete Firme. Procure um “frete-firme-….json”.',
        truncated: 'Ele está incompleto ou danificado. Baixe o arquivo de novo.',
        newerVersion: 'Ele vem de uma versão mais nova do Frete Firme. Atualize o app.',
        invalidRecord: 'Ele tem um dado inválido em {{path}}. Use o arquivo original.',
      },
    },
  },
  about: {
    title: 'Sobre',
    version: 'Versão {{version}}',
    tagline: 'O piso da ANTT, seus custos e sua rota.',
    disclaimerTitle: 'Este app não é da ANTT',
    disclaimer:
      'O Frete Firme é independente e usa as tabelas que a ANTT publica. Em caso de diferença, vale o Diário Oficial da União.',
    privacy: {
      title: 'O que sai do celular',
      sentTitle: 'Só buscas de endereço e pontos da rota',
      sent: 'Vão para o nosso servidor quando você planeja uma rota. No Android, o componente do mapa é do Google e pode enviar dados técnicos a ele.',
      keptTitle: 'O resto fica com você',
      kept: 'Cálculos, custos, veículos e clientes só saem quando você envia um PDF, um texto ou uma cópia.',
      accountTitle: 'Sem conta e sem GPS',
      account: 'O app não pede cadastro nem usa a sua localização.',
    },
    credits: {
      title: 'Fontes dos dados',
      floor: {
        title: 'Piso mínimo',
        sources: 'ANTT, Resolução nº 5.867/2020 e suas atualizações (atos oficiais).',
      },
      diesel: { title: 'Preço inicial do diesel', sources: 'ANP, média nacional do S10.' },
      roads: {
        title: 'Rodovias',
        sources:
          'DNIT, SNV, e IBGE, BC250 (dados abertos); Infra S.A. (dados públicos); ARTESP (CC BY); ©\u00a0colaboradores do OpenStreetMap (ODbL).',
      },
      places: {
        title: 'Endereços',
        sources:
          'IBGE, Localidades e CNEFE 2022; ANTAQ; CEP Aberto; kelvins/municipios-brasileiros (MIT). O conjunto está sob a ODbL. Também GeoNames (CC BY).',
      },
      tolls: { title: 'Pedágios', sources: '©\u00a0colaboradores do OpenStreetMap (ODbL).' },
      map: {
        title: 'Mapa',
        sources:
          'Natural Earth (domínio público); IBGE e DNIT (dados abertos); Infra S.A. (dados públicos); kelvins/municipios-brasileiros (MIT).',
      },
    },
  },
};
