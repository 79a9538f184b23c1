import type { commonTexts as source } from '../pt-BR/common';

export const commonTexts: typeof source = {
  appName: 'Frete Firme',
  loading: 'Loading',
  tabs: {
    HomeTab: 'Home',
    RoutesTab: 'Routes',
    CalculationsTab: 'Calculations',
    SettingsTab: 'Settings',
  },
  actions: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    confirm: 'Confirm',
    delete: 'Delete',
    dismiss: 'Dismiss',
    edit: 'Edit',
    retry: 'Try again',
    save: 'Save',
  },
  dates: { today: 'Today', yesterday: 'Yesterday', choose: 'Choose a date' },
  discard: {
    title: 'Leave without saving?',
    message: 'What you entered here will be lost.',
    confirm: 'Discard',
    cancel: 'Stay here',
  },
  startup: {
    readFailed: {
      title: 'Could not read your data',
      message:
        'Nothing was deleted. Try again; if it goes on, free some space and restart the phone.',
    },
    crashed: {
      title: 'Something went wrong',
      message: 'What you have saved is still on this phone.',
    },
  },
  storage: {
    saveFailed: 'Could not save. Check the free space on your phone and try again.',
    deleteFailed: 'Could not delete. Try again.',
    deletedTitle: 'This item was deleted',
    deletedMessage: 'It is no longer saved on this phone.',
    unreadable_one: '1 saved item could not be read. It is kept, unchanged.',
    unreadable_other: '{{count}} saved items could not be read. They are kept, unchanged.',
  },
  numberErrors: {
    required: 'Fill in this field',
    negative: 'The value cannot be negative',
    notANumber: 'Use only digits and one decimal mark, like 12,5',
    outOfRange: 'Enter a value from {{min}} to {{max}}',
    tooManyPlaces: 'Use up to {{places}} decimal places',
  },
  axles: {
    label: 'Axles',
    count: '{{axles}} axles',
    hint: '{{example}} · lifted axles count too',
    examples: {
      axles2: 'Light or rigid truck',
      axles3: 'Tandem rigid truck',
      axles4: 'Twin-steer or short semi',
      axles5: 'Semi-trailer',
      axles6: 'Semi with a 3-axle tractor',
      axles7: 'B-train, or any 8-axle rig',
      axles9: 'Road train, 9 axles or more',
    },
  },
  modalities: {
    A: {
      name: 'A · Full load, whole vehicle',
      description:
        'The truck is hired with its trailer or body. The usual case, for owner-drivers too.',
    },
    B: {
      name: 'B · Full load, tractor only',
      description: 'Only the tractor is hired; the hirer supplies the trailer.',
    },
    C: {
      name: 'C · High performance, whole vehicle',
      description:
        'Dedicated fleet, by contract: 2 or 3 shifts, loading plus unloading within 3 h.',
    },
    D: {
      name: 'D · High performance, tractor only',
      description: 'Like C, with the hirer’s trailer.',
    },
  },
  cargoTypes: {
    solidBulk: { name: 'Solid bulk', examples: 'Soy, corn, fertiliser, sand' },
    liquidBulk: { name: 'Liquid bulk', examples: 'Milk, vegetable oil, juice' },
    refrigerated: { name: 'Refrigerated or heated', examples: 'Meat, dairy, frozen food' },
    containerized: { name: 'Containerised', examples: '20 or 40 ft container' },
    general: { name: 'General cargo', examples: 'Pallets, boxes, sacks' },
    neobulk: { name: 'Neo-bulk', examples: 'Logs, coils, vehicles' },
    hazardousSolidBulk: { name: 'Hazardous (solid bulk)', examples: 'Sulphur, ammonium nitrate' },
    hazardousLiquidBulk: { name: 'Hazardous (liquid bulk)', examples: 'Fuel, ethanol, acids' },
    hazardousRefrigerated: {
      name: 'Hazardous (refrigerated or heated)',
      examples: 'Hot asphalt, chilled chemicals',
    },
    hazardousContainerized: {
      name: 'Hazardous (containerised)',
      examples: 'Chemicals in a container',
    },
    hazardousGeneral: {
      name: 'Hazardous (general cargo)',
      examples: 'Gas cylinders, paint, pesticides',
    },
    pressurizedBulk: { name: 'Pressurised bulk', examples: 'Cement or lime in a silo; not gas' },
  },
  fields: {
    distanceKm: 'Distance',
    consumptionKmL: 'Consumption',
    dieselPrice: 'Diesel',
    tolls: 'Tolls',
    cargoValue: 'Cargo value',
    adValoremPct: 'Ad valorem',
    refrigerationHours: 'Refrigeration hours',
    refrigerationPerHour: 'Refrigeration cost',
    otherPerKm: 'Per-km costs',
    marginPct: 'Margin on cost',
    deadheadKm: 'Unpaid empty km',
    weightT: 'Weight',
    volumeM3: 'Volume',
  },
  costs: {
    fuel: 'Fuel',
    other: 'Per-km costs',
    tolls: 'Tolls',
    insurance: 'Insurance (ad valorem)',
    refrigeration: 'Refrigeration',
    deadhead: 'Unpaid empty km',
    total: 'Total cost',
    profit: 'Profit',
    lacksRunningCosts:
      'This profit leaves out tyres, maintenance and the driver. Enter the per-km costs to see the real profit.',
  },
  floor: {
    label: 'Minimum floor',
    table: 'Table {{modality}}',
    displacement: 'Displacement',
    displacementFormula: '{{distanceKm, km}} × R$ {{coefficient}} (CCD)',
    loadUnload: 'Loading and unloading',
    loadUnloadFormula: 'Fixed amount (CC)',
    returnLeg: 'Empty return',
    returnLegFormula: '{{percentage}}% of the displacement',
    newerAct:
      '{{act}} is in force on this date, but the app lacks its table {{modality}}. This floor uses {{tableVersion}}; check it on ANTT’s site.',
    revisionOverdue:
      'ANTT was due to revise its table by {{date, date}}. The one in this app may be outdated: update the app.',
    fullLoadScope:
      'The floor binds full loads: one hirer, one origin and one destination. With stops, it may not apply.',
  },
  verdicts: {
    belowFloor: { title: 'Below the floor', message: '{{floorGap, money}} short' },
    lawful: { title: 'Meets the floor', message: '{{floorGap, money}} above the floor' },
    loss: { title: 'Meets the floor, but at a loss', message: 'A loss of {{profit, money}}' },
    profit: {
      title: 'Meets the floor, with a profit',
      message: 'A profit of {{profit, money}}, and {{floorGap, money}} above the floor',
    },
    minimumWithTolls: 'Legal minimum, with tolls',
    minimumWithoutTolls: 'Legal minimum, without tolls',
  },
};
