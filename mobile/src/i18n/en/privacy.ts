export const privacy = {
  title: 'Your Dex lives on this device',
  intro:
    'There’s no account, and Spoorbook is left out of your phone’s cloud backups. Export is the way to keep a copy or move to a new phone.',
  counts: {
    entry_one: '{{count, number}} sighting',
    entry_other: '{{count, number}} sightings',
    photo_one: '{{count, number}} photo',
    photo_other: '{{count, number}} photos',
    page_one: '{{count, number}} notebook page',
    page_other: '{{count, number}} notebook pages',
    follow_one: '{{count, number}} follow',
    follow_other: '{{count, number}} follows',
    message_one: '{{count, number}} chat message',
    message_other: '{{count, number}} chat messages',
    job_one: '{{count, number}} identification',
    job_other: '{{count, number}} identifications',
    draft_one: '{{count, number}} draft',
    draft_other: '{{count, number}} drafts',
  },
  progress: {
    photos: '{{completedCount, number}} of {{totalCount, number}} photos',
    entries: '{{completedCount, number}} of {{totalCount, number}} sightings',
  },
  export: {
    label: 'Export all',
    caption: 'One ZIP file with your photos, your data and a spreadsheet of sightings.',
    running: 'Exporting…',
    done: 'Your export holds {{entries}} and {{photos}}. Keep it somewhere other than this device.',
    missingPhotos_one: '{{count, number}} photo was missing from this device and is not included.',
    missingPhotos_other:
      '{{count, number}} photos were missing from this device and are not included.',
    tooLarge: 'No export was made, because {{path}} would be over the 256 MB limit for one file.',
  },
  restore: {
    label: 'Restore from an export',
    caption: 'Adds what’s missing and keeps your newer edits',
    running: 'Restoring…',
    done: 'Restored {{items}}.',
    nothingNew: 'That export had nothing new to add.',
    skippedFollows_one: '{{count}} follow was left out, as you can have up to {{limit}}.',
    skippedFollows_other: '{{count}} follows were left out, as you can have up to {{limit}}.',
    skippedTrayPhotos_one: '{{count}} photo didn’t fit in Identify. Make room and restore again.',
    skippedTrayPhotos_other:
      '{{count}} photos didn’t fit in Identify. Make room and restore again.',
    unnamedFile: 'That file',
    refused: '{{problem}} Nothing was changed.',
    problems: {
      foreign: '{{name}} isn’t a Spoorbook export. Choose a ZIP file made with Export all.',
      damaged: '{{name}} is damaged or incomplete. Try copying it again.',
      damagedMember: '{{name}} is damaged: {{path}} can’t be read.',
      missingMember: '{{name}} is damaged: {{path}} is missing.',
      oversizedMember:
        '{{name}} can’t be restored: {{path}} is over the 256 MB limit for one file.',
      encrypted: '{{name}} has a password. Zip it again without one.',
      unsupportedCompression:
        '{{name}} uses compression that Spoorbook can’t read. Zip it again with the standard settings.',
      multipleExports: '{{name}} holds more than one export. Zip and restore them one at a time.',
      newerFormat: '{{name}} was made by a newer version of Spoorbook. Update the app first.',
    },
  },
  wipe: {
    label: 'Delete everything',
    caption: 'From this device and from our server',
    warning:
      'This deletes your sightings, photos, notebook, badges, chats and settings from this device, and your follows from our server. It can’t be undone.',
    exportsNote: 'Exports you saved elsewhere and the originals in your photo library are kept.',
    confirmationWord: 'DELETE',
    inputLabel: 'Type {{word}} to confirm',
    inputError: 'Type {{word}} in capital letters.',
    pending:
      'Deletion pending. This device is wiped, but our server hasn’t yet confirmed that your follows are gone. Spoorbook keeps trying.',
    done: 'Everything has been deleted.',
  },
  storedHeading: 'What stays on this device',
  sentHeading: 'What is sent',
  topics: {
    collection: {
      title: 'Everything you make',
      body: 'Your Dex, photos, notes, notebook, badges, streak and chats. Photos are stored without their GPS data, and places only to about 10 km.',
    },
    photos: {
      title: 'Photos you identify',
      body: 'A small copy with no camera details goes to our server. It is analysed and then discarded.',
    },
    location: {
      title: 'A rough location, if you turn it on',
      body: 'It is rounded to about 10 km before it leaves this device. So is any area you pick on a map.',
    },
    lookups: {
      title: 'Searches and questions',
      body: 'The species you look up and the questions you ask are sent to be answered, with no ID. They aren’t kept.',
    },
    follows: {
      title: 'Follows',
      body: 'Our server keeps each follow’s species and area under a random install ID, until you delete it. With no follows, it keeps nothing.',
    },
    maps: {
      title: 'Maps',
      body: 'When a Google map is on screen, Google sees the area in view and your internet address.',
    },
  },
  installId: 'Install ID: {{installId}}',
} as const;
