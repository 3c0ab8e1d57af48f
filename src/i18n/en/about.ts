export const about = {
  title: 'About Cropkin',
  version: 'Version {{version}}',
  contact: {
    title: 'Contact',
    text: 'For a question, a complaint or a request about your data, write to the operator of this service at {{email}}.',
    unavailable: 'The operator’s address appears once Cropkin can reach the server.',
    noMailApp: 'No mail app is set up. Write to {{email}}.',
  },
  credits: {
    title: 'Sources and credits',
    mitLicense: 'MIT License',
    transcriptions:
      'The Mesclun, AGRIBALYSE and EPPO figures and licenses were taken from other projects’ copies, and not checked with their publishers.',
    weather: {
      title: 'Weather',
      source: 'Based on data from MET Norway. CC BY 4.0.',
      note: 'Daily totals and advice are worked out by Cropkin.',
    },
    calendars: {
      title: 'Crop calendars and yields',
      source:
        'Adapted from Kevin Morel (INRAE), 2023, Pépinière-Mesclun v1.1, doi:10.57745/IQVM2I. Licence Ouverte 2.0.',
      note: 'For northwest France. Days to harvest count from sowing or transplanting.',
    },
    prices: {
      title: 'Reference prices and water use',
      source: 'Pépinière-Mesclun, for conventional produce sold direct.',
      note: 'Other crops have rough French prices, estimated by an AI model with no source. Default water use is our own assumption.',
    },
    footprints: {
      title: 'Shop-bought footprints',
      source: 'ADEME, AGRIBALYSE 3.2. Licence Ouverte 2.0.',
      note: 'They cover a product’s whole life cycle.',
    },
    frost: {
      title: 'Frost tolerance',
      source: 'OpenPlantDB. CC0.',
      note: 'It cites no sources. Nine crops were labeled by an AI model.',
    },
    cropCodes: {
      title: 'Crop codes',
      source:
        'EPPO Codes, from the French agriculture ministry’s crop list. EPPO Codes Open Data Licence.',
      note: 'Other lists differ for cherry, chard, butternut and red kuri squash.',
    },
    regions: {
      title: 'Regions',
      source:
        'Names: ISO 3166-2, through the iso3166-2 project (MIT), and Unicode CLDR. Positions: Natural Earth (public domain) and the countries gem (MIT).',
      note: 'Positions are map label points, not true centers. Some regions have only their country’s position.',
    },
    artwork: {
      title: 'Pictures and icons',
      source:
        'Fluent Emoji by Microsoft (MIT), some adapted. Ionicons (MIT), Material Design Icons (Apache 2.0) and SVG Logos (CC0).',
      note: 'The other pictures were drawn for Cropkin. The Apple and Google logos are their owners’ trademarks.',
    },
  },
  terms: {
    title: 'Terms of use',
    sections: {
      service: {
        heading: 'The service',
        text: 'Cropkin is a logbook and a community for growers. These terms are between you and the operator who runs the service. You are responsible for what is done with your account.',
      },
      content: {
        heading: 'What you add stays yours',
        text: 'You let the operator store your records and photos to run the service, and show what you publish to other users. Publish only what you have the right to share.',
      },
      conduct: {
        heading: 'Community rules',
        text: 'Abuse and objectionable content are not tolerated: no harassment, hate, threats, sexual or illegal content, spam, impersonation, or other people’s private details. Do not put someone’s home on the map.',
      },
      moderation: {
        heading: 'Reports and moderation',
        text: 'You can report a post, a comment or a place, and block any user. Moderators can hide what breaks these rules, and suspend its author from posting. If you disagree with a decision, write to the operator.',
      },
      estimates: {
        heading: 'Estimates and advice',
        text: 'Forecasts, savings, footprints, predictions and other growers’ tips can be wrong. Use your own judgment and follow product labels. It is up to you to check that your records meet the rules that apply to you.',
      },
      availability: {
        heading: 'Availability',
        text: 'The service can be interrupted or changed. Export the records that you need to keep. You can delete your account at any time in Settings. Nothing here limits your legal rights.',
      },
    },
  },
  privacy: {
    title: 'Privacy notice',
    sections: {
      stored: {
        heading: 'What Cropkin keeps',
        text: 'Your e-mail address and sign-in details, your profile and settings, your plots, activities, tasks and photos, and what you do in the community. They are kept on the operator’s server and on your phone, to run the service. Your network address is used to limit sign-in attempts. Cropkin has no advertising.',
      },
      public: {
        heading: 'What other growers see',
        text: 'Any signed-in user can see your display name, region, skill level, badges, follower counts, posts and comments. When you share or link an activity, they see its type, crop, variety, date, quantity, note and photos. A place that you add shows its exact position, but not your name.',
      },
      private: {
        heading: 'What they never see',
        text: 'Your e-mail address, home location, SIRET, costs, prices, labor, products, plot names, outlines and exact positions, and whom you reported or blocked. Photos lose their location and other hidden details when you upload them.',
      },
      location: {
        heading: 'Location',
        text: 'Your phone’s position is read only with your permission, and never in the background. A shared activity appears on the map at the center of a 1 km square.',
      },
      comparisons: {
        heading: 'Comparisons and leaderboards',
        text: 'Your figures count in anonymous medians, shown only for 5 growers or more. Leaderboards show your name, monthly points and rank. Both are on by default, and you can turn each off in Settings.',
      },
      recipients: {
        heading: 'Other services',
        text: 'The weather service receives plot positions rounded to about 1 km, without your name. Google or Apple draws the map, and so learns which area you view. They also know when you use them to sign in. The operator’s mail service delivers your sign-in codes.',
      },
      rights: {
        heading: 'Export and deletion',
        text: 'In Settings you can correct your profile, export your data or delete your account. Deleting erases your name, e-mail address and home location at once, and your posts and comments show “deleted user”. Everything else is erased after 7 days, and from backups within 30. Another user’s phone may keep a photo that it had already loaded.',
      },
    },
  },
};
