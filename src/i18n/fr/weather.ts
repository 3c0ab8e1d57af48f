import type { weather as english } from '../en/weather';

export const weather: typeof english = {
  title: 'Météo',
  openForecast: 'Ouvre les prévisions des prochains jours',
  nextHours: 'Prochaines heures',
  comingDays: 'Prochains jours',
  loading: 'Chargement des prévisions',
  reload: 'Recharger les prévisions',
  range: '{{min}} à {{max}}',
  rainToday: 'Pluie du jour',
  wind: 'Vent',
  humidity: 'Humidité',
  outdated: 'Pas à jour',
  percent: '{{value}} %',
  approximateLocation:
    'Cette parcelle n’est pas encore placée sur la carte : ses prévisions sont celles du secteur.',
  editPlot: 'Modifier',
  covered: 'Cette parcelle est sous abri : elle ne reçoit pas de conseil lié à la pluie.',
  credit: 'D’après les données de MET Norway',
  license: 'Licence : CC BY 4.0',
  conditions: {
    clear: 'Ciel dégagé',
    mostly_clear: 'Peu nuageux',
    partly_cloudy: 'Éclaircies',
    cloudy: 'Couvert',
    fog: 'Brouillard',
    showers: 'Averses',
    light_rain: 'Pluie faible',
    rain: 'Pluie',
    heavy_rain: 'Forte pluie',
    sleet: 'Pluie et neige',
    snow: 'Neige',
    thunderstorm: 'Orages',
    unknown: 'Ciel non précisé',
  },
  rain: {
    today: '{{amount}} de pluie aujourd’hui.',
    tomorrow: '{{amount}} de pluie demain.',
    later: '{{amount}} de pluie le {{date}}.',
    action: 'Inutile d’arroser.',
    laterAction: 'Inutile d’arroser ce jour-là.',
  },
  frost: {
    today: 'Risque de gel cette nuit, jusqu’à {{temperature}}.',
    tomorrow: 'Risque de gel demain dans la nuit, jusqu’à {{temperature}}.',
    later: 'Risque de gel dans la nuit du {{date}}, jusqu’à {{temperature}}.',
    action: 'À protéger : {{crops}}.',
  },
  adviceTags: { skip_watering: 'Inutile d’arroser', frost: 'Protéger du gel nocturne' },
  noPlot: {
    title: 'La météo suit vos parcelles',
    message: 'Ajoutez une parcelle pour voir ses prévisions.',
    action: 'Ajouter une parcelle',
  },
  missing: {
    unsynced: {
      title: 'Pas encore de prévisions',
      message: 'Elles arriveront dès que la parcelle sera synchronisée.',
    },
    offline: {
      title: 'Pas de prévisions hors ligne',
      message: 'Elles arriveront au retour de la connexion.',
    },
    failed: {
      title: 'Météo indisponible',
      message: 'Les prévisions n’ont pas pu être récupérées.',
    },
    noSource: {
      title: 'Météo indisponible',
      message: 'Ce serveur Cropkin n’a pas de service météo.',
    },
  },
};
