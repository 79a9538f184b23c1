export const commonTexts = {
  appName: 'Frete Firme',
  loading: 'Carregando',
  tabs: {
    HomeTab: 'Início',
    RoutesTab: 'Rotas',
    CalculationsTab: 'Cálculos',
    SettingsTab: 'Ajustes',
  },
  actions: {
    back: 'Voltar',
    cancel: 'Cancelar',
    close: 'Fechar',
    confirm: 'Confirmar',
    delete: 'Excluir',
    dismiss: 'Dispensar',
    edit: 'Editar',
    retry: 'Tentar de novo',
    save: 'Salvar',
  },
  dates: { today: 'Hoje', yesterday: 'Ontem', choose: 'Escolha a data' },
  discard: {
    title: 'Sair sem salvar?',
    message: 'O que você preencheu aqui será perdido.',
    confirm: 'Descartar',
    cancel: 'Continuar aqui',
  },
  startup: {
    readFailed: {
      title: 'Não deu para ler seus dados',
      message: 'Nada foi apagado. Tente de novo; se continuar, libere espaço e reinicie o celular.',
    },
    crashed: {
      title: 'Algo deu errado',
      message: 'O que você já salvou continua guardado no celular.',
    },
  },
  storage: {
    saveFailed: 'Não deu para salvar. Confira o espaço livre do celular e tente de novo.',
    deleteFailed: 'Não deu para excluir. Tente de novo.',
    deletedTitle: 'Este item foi excluído',
    deletedMessage: 'Ele não está mais salvo neste celular.',
    unreadable_one: '1 item salvo não pôde ser lido. Ele continua guardado, sem alteração.',
    unreadable_other:
      '{{count}} itens salvos não puderam ser lidos. Eles continuam guardados, sem alteração.',
  },
  numberErrors: {
    required: 'Preencha este campo',
    negative: 'O valor não pode ser negativo',
    notANumber: 'Use só números e uma vírgula, como 12,5',
    outOfRange: 'Use um valor de {{min}} a {{max}}',
    tooManyPlaces: 'Use até {{places}} casas depois da vírgula',
  },
  axles: {
    label: 'Eixos',
    count: '{{axles}} eixos',
    hint: '{{example}} · eixo suspenso também conta',
    examples: {
      axles2: 'Toco ou 3/4',
      axles3: 'Truck',
      axles4: 'Bitruck ou carreta de 2 eixos',
      axles5: 'Carreta',
      axles6: 'Carreta LS',
      axles7: 'Bitrem, ou conjunto de 8 eixos',
      axles9: 'Rodotrem, 9 eixos ou mais',
    },
  },
  modalities: {
    A: {
      name: 'A · Lotação, conjunto completo',
      description:
        'Contratam o caminhão com a carreta ou carroceria. É o caso mais comum, inclusive do autônomo.',
    },
    B: {
      name: 'B · Lotação, só o cavalo',
      description: 'Contratam só o cavalo; a carreta é de quem contrata.',
    },
    C: {
      name: 'C · Alto desempenho, conjunto completo',
      description: 'Frota dedicada, por contrato: 2 ou 3 turnos, carga e descarga em até 3 h.',
    },
    D: {
      name: 'D · Alto desempenho, só o cavalo',
      description: 'Como a C, com a carreta de quem contrata.',
    },
  },
  cargoTypes: {
    solidBulk: { name: 'Granel sólido', examples: 'Soja, milho, adubo, areia' },
    liquidBulk: { name: 'Granel líquido', examples: 'Leite, óleo vegetal, suco' },
    refrigerated: { name: 'Frigorificada ou aquecida', examples: 'Carne, laticínios, congelados' },
    containerized: { name: 'Conteinerizada', examples: 'Contêiner de 20 ou 40 pés' },
    general: { name: 'Carga geral', examples: 'Paletes, caixas, sacaria' },
    neobulk: { name: 'Neogranel', examples: 'Toras, bobinas, veículos' },
    hazardousSolidBulk: {
      name: 'Perigosa (granel sólido)',
      examples: 'Enxofre, nitrato de amônio',
    },
    hazardousLiquidBulk: {
      name: 'Perigosa (granel líquido)',
      examples: 'Combustível, etanol, ácidos',
    },
    hazardousRefrigerated: {
      name: 'Perigosa (frigorificada ou aquecida)',
      examples: 'Asfalto quente, químicos refrigerados',
    },
    hazardousContainerized: {
      name: 'Perigosa (conteinerizada)',
      examples: 'Químicos em contêiner',
    },
    hazardousGeneral: { name: 'Perigosa (carga geral)', examples: 'Botijões, tintas, defensivos' },
    pressurizedBulk: { name: 'Granel pressurizada', examples: 'Cimento ou cal em silo; não é gás' },
  },
  fields: {
    distanceKm: 'Distância',
    consumptionKmL: 'Consumo',
    dieselPrice: 'Diesel',
    tolls: 'Pedágio',
    cargoValue: 'Valor da carga',
    adValoremPct: 'Ad valorem',
    refrigerationHours: 'Horas de frio',
    refrigerationPerHour: 'Custo do frio',
    otherPerKm: 'Custos por km',
    marginPct: 'Margem sobre o custo',
    deadheadKm: 'Km vazio não pago',
    weightT: 'Peso',
    volumeM3: 'Volume',
  },
  costs: {
    fuel: 'Diesel',
    other: 'Custos por km',
    tolls: 'Pedágio',
    insurance: 'Seguro (ad valorem)',
    refrigeration: 'Refrigeração',
    deadhead: 'Km vazio não pago',
    total: 'Custo total',
    profit: 'Lucro',
    lacksRunningCosts:
      'Este lucro não desconta pneus, manutenção nem o motorista. Informe os custos por km para ver o lucro real.',
  },
  floor: {
    label: 'Piso mínimo',
    table: 'Tabela {{modality}}',
    displacement: 'Deslocamento',
    displacementFormula: '{{distanceKm, km}} × R$ {{coefficient}} (CCD)',
    loadUnload: 'Carga e descarga',
    loadUnloadFormula: 'Valor fixo (CC)',
    returnLeg: 'Retorno vazio',
    returnLegFormula: '{{percentage}}% do deslocamento',
    newerAct:
      'Nesta data já vale a {{act}}, mas o app não tem a tabela {{modality}} dela. Este piso usa a {{tableVersion}}; confira no site da ANTT.',
    revisionOverdue:
      'A ANTT devia revisar a tabela até {{date, date}}. A deste app pode estar desatualizada: atualize o app.',
    fullLoadScope:
      'O piso vale para lotação: um contratante, uma origem e um destino. Com paradas, ele pode não se aplicar.',
  },
  verdicts: {
    belowFloor: { title: 'Abaixo do piso', message: 'Faltam {{floorGap, money}}' },
    lawful: { title: 'Paga o piso', message: '{{floorGap, money}} acima do piso' },
    loss: { title: 'Paga o piso, mas dá prejuízo', message: 'Prejuízo de {{profit, money}}' },
    profit: {
      title: 'Paga o piso e dá lucro',
      message: 'Lucro de {{profit, money}}, e {{floorGap, money}} acima do piso',
    },
    minimumWithTolls: 'Mínimo legal, com pedágio',
    minimumWithoutTolls: 'Mínimo legal, sem pedágio',
  },
};
