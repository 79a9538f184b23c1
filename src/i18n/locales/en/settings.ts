import type { settingsTexts as source } from '../pt-BR/settings';

export const settingsTexts: typeof source = {
  settings: {
    sections: {
      costs: 'Default costs',
      fleet: 'Fleet',
      table: 'ANTT table',
      general: 'General',
    },
    none: 'None',
    costsNote: 'These apply to new calculations. Saved ones do not change.',
    costs: {
      dieselPrice: { title: 'Default diesel price', hint: 'What you pay per litre.' },
      consumptionKmL: {
        title: 'Default consumption',
        hint: 'Applies when a calculation uses no saved vehicle.',
      },
      otherPerKm: {
        title: 'Default per-km costs',
        hint: 'Tyres, maintenance and the driver. Leave out the diesel.',
      },
      adValoremPct: { title: 'Default ad valorem', hint: 'Insurance, as a % of the cargo value.' },
      marginPct: {
        title: 'Default margin',
        hint: 'At 20%, a cost of R$\u00a01.000 becomes R$\u00a01.200.',
      },
    },
    favourites: {
      title: 'Favourite modalities',
      none: 'None',
      hint: 'Favourites come first in the list. A new calculation always starts on A.',
      done: 'Done',
    },
    issuer: 'Quote issuer',
    issuerMissing: 'Fill in',
    language: { title: 'Language', device: 'Same as the phone' },
    table: {
      scope: 'Tables {{modalities}} · since {{validFrom, date}}',
      and: 'and',
      inForce: 'In force',
      overdue: 'May be outdated',
      superseded: 'Earlier act',
      supersededNote:
        'The app does not have tables {{modalities}} of {{act}} yet. Check those floors on ANTT’s site.',
      noEdition:
        'The phone’s date is before the app’s oldest table, of {{date, date}}. Correct the date.',
    },
  },
  vehicles: {
    title: 'Vehicles',
    add: 'Add vehicle',
    emptyTitle: 'No vehicles yet',
    emptyMessage: 'Add your truck once, and calculations start with its axles and consumption.',
    defaultBadge: 'Default',
    defaultVehicle: 'Default vehicle',
    noDefaultHint: 'Give the axles in each calculation',
    deleteNamed: 'Delete {{name}}',
    deleteTitle: 'Delete vehicle?',
    deleteMessage: '“{{name}}” will be erased from this phone. Saved calculations do not change.',
    deleted: 'Vehicle deleted',
    saved: 'Vehicle saved',
    blocked: {
      title: 'The default vehicle cannot be deleted',
      message: '“{{name}}” is your default vehicle. To delete it, choose another default, or none.',
      confirm: 'Change default',
    },
    form: {
      newTitle: 'New vehicle',
      editTitle: 'Edit vehicle',
      name: 'Name',
      namePlaceholder: 'e.g. Grain B-train',
      nameTooLong: 'Use up to {{maxLength}} characters',
      plate: 'Plate',
      plateHint: 'Optional. Mercosul or the old format.',
      plateInvalid: 'Use 7 letters and digits, like ABC1D23 or ABC-1234',
      consumptionHint: 'The average with the truck loaded.',
      refrigerated: 'Refrigerated',
      refrigeratedHint: 'Has a refrigeration unit',
      refrigerationHint: 'What the unit costs per running hour.',
      defaultHint: 'Comes selected in new calculations',
    },
  },
  backup: {
    title: 'Backup',
    intro:
      'Your data is only on this phone. Keep a backup somewhere else, so that a lost or broken phone loses nothing.',
    fileName: 'frete-firme-backup-{{date}}.json',
    kinds: {
      calculations: 'Calculations',
      routes: 'Routes',
      vehicles: 'Vehicles',
      settings: 'Default costs and favourites',
      preferences: 'Language and recent places',
      issuer: 'Quote issuer',
      quoteSequence: 'Quote numbering',
    },
    export: {
      title: 'Export a backup',
      message:
        'One file with everything, settings included. It shows your costs and has no password: send it only to yourself.',
      save: 'Save file',
      share: 'Share',
      saved: 'Backup saved',
      failed: 'Could not create the backup. Check the free space on your phone and try again.',
      tooLarge:
        'Your data is over {{maxMegabytes}} MB, the limit of a backup. Delete old calculations and try again.',
      omitted_one:
        '1 item could not be read and was left out of the backup. It stays on the phone.',
      omitted_other:
        '{{count}} items could not be read and were left out of the backup. They stay on the phone.',
    },
    import: {
      title: 'Import a backup',
      message:
        'You see what it adds before you confirm. Nothing is deleted. Files of up to {{maxMegabytes}} MB.',
      pick: 'Choose file',
      readFailed: 'Could not open the file. Nothing changed; try again.',
      previewTitle: 'Backup of {{exportedAt, date}}',
      added_one: '1 new',
      added_other: '{{count}} new',
      updated_one: '1 updated',
      updated_other: '{{count}} updated',
      fromBackup: 'From the backup',
      kept_one: '1 item stays as it is: the phone’s is the same or newer.',
      kept_other: '{{count}} items stay as they are: the phone’s are the same or newer.',
      deletesNothing: 'Nothing will be deleted',
      confirm: 'Import',
      imported: 'Backup imported',
      interrupted:
        'The import stopped midway and deleted nothing. Check the free space and tap Import to continue.',
      upToDateTitle: 'Nothing to import',
      upToDateMessage: 'This phone already has everything in that backup.',
      refusedTitle: 'File refused. Nothing changed.',
      refusals: {
        tooLarge: 'It is over {{maxMegabytes}} MB, the limit of a backup.',
        empty: 'It is empty. Download the file again.',
        foreign: 'It is not a Frete Firme backup. Look for a “frete-firme-….json”.',
        truncated: 'It is incomplete or damaged. Download the file again.',
        newerVersion: 'It comes from a newer version of Frete Firme. Update the app.',
        invalidRecord: 'It has an invalid value at {{path}}. Use the original file.',
      },
    },
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    tagline: 'ANTT’s floor, your costs and your route.',
    disclaimerTitle: 'This app is not ANTT’s',
    disclaimer:
      'Frete Firme is independent and uses the tables that ANTT publishes. Where they differ, the Diário Oficial da União prevails.',
    privacy: {
      title: 'What leaves the phone',
      sentTitle: 'Only address searches and route points',
      sent: 'They go to our server when you plan a route. On Android, the map component is Google’s and may send Google technical data of its own.',
      keptTitle: 'The rest stays with you',
      kept: 'Calculations, costs, vehicles and clients leave only when you share a PDF, a text or a backup.',
      accountTitle: 'No account and no GPS',
      account: 'The app has no sign-up and does not use your location.',
    },
    credits: {
      title: 'Data sources',
      floor: {
        title: 'Minimum floor',
        sources: 'ANTT, Resolução nº 5.867/2020 and its updates (official acts).',
      },
      diesel: { title: 'Initial diesel price', sources: 'ANP, national mean for S10.' },
      roads: {
        title: 'Highways',
        sources:
          'DNIT, SNV, and IBGE, BC250 (open data); Infra S.A. (public data); ARTESP (CC BY); © OpenStreetMap contributors (ODbL).',
      },
      places: {
        title: 'Addresses',
        sources:
          'IBGE, Localidades and CNEFE 2022; ANTAQ; CEP Aberto; kelvins/municipios-brasileiros (MIT). The whole is under the ODbL. Also GeoNames (CC BY).',
      },
      tolls: { title: 'Toll plazas', sources: '© OpenStreetMap contributors (ODbL).' },
      map: {
        title: 'Map',
        sources:
          'Natural Earth (public domain); IBGE and DNIT (open data); Infra S.A. (public data); kelvins/municipios-brasileiros (MIT).',
      },
    },
  },
};
