export const imports = {
  export: {
    action: 'Share the CSV file',
    filtered: 'With your current filters',
    unfiltered: 'Every plot and date',
    offline: 'You are offline. Exporting needs a connection.',
    pending_one:
      '{{count}} entry is still pending. Until it syncs, it is missing from the file or out of date there.',
    pending_other:
      '{{count}} entries are still pending. Until they sync, they are missing from the file or out of date there.',
    activities: {
      title: 'Export the logbook',
      fileName: 'cropkin-logbook-{{date}}.csv',
      description:
        'One row per activity, in metric units. The file opens in Excel and other spreadsheets, and can be imported back into Cropkin.',
    },
    treatments: {
      title: 'Export the register',
      fileName: 'cropkin-treatments-{{date}}.csv',
      description:
        'One row per treatment, with its dose per hectare and the crop’s EPPO code. What you have not recorded stays blank.',
    },
  },
};
