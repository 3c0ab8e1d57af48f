import type { activityForm as english } from '../en/activityForm';

export const activityForm: typeof english = {
  newTitle: 'Nouvelle activité',
  editTitle: 'Modifier l’activité',
  saveAndAddAnother: 'Valider et continuer',
  saved: 'Enregistré : {{summary}}',
  harvestNotPlanned: 'Pas encore dans l’agenda',
  type: 'Type d’activité',
  dateTime: 'Quand',
  photosAndNote: 'Photos et note',
  noPlot: {
    title: 'Commencez par une parcelle',
    message:
      'Chaque activité se note sur une parcelle : une planche, un tunnel, un champ ou tout le jardin.',
  },
  missing: {
    title: 'Cette activité n’existe plus',
    message: 'Elle a peut-être été supprimée sur un autre appareil.',
  },
  plot: {
    label: 'Parcelle',
    count_one: '{{count}} parcelle',
    count_other: '{{count}} parcelles',
    add: 'Ajouter une parcelle',
    all: 'Toutes les parcelles',
    other: 'Autre parcelle',
    multiple: 'Plusieurs parcelles',
    selectAll: 'Tout cocher',
    sheetTitle: { single: 'Choisir une parcelle', multiple: 'Choisir des parcelles' },
    splitHint:
      'Une saisie par parcelle. Indiquez les totaux : quantité, temps et coûts sont répartis selon la surface. Les photos et le partage vont à la première parcelle.',
  },
  crop: {
    label: 'Culture',
    all: 'Toutes les cultures',
    other: 'Autre',
    sheetTitle: 'Choisir une culture',
  },
  rotation: {
    sameCrop:
      'Cette culture ({{crop}}) occupait déjà la parcelle la saison dernière. Un autre emplacement limiterait maladies et ravageurs.',
    sameFamily:
      'Une culture de la même famille ({{crop}}) occupait la parcelle la saison dernière. Un autre emplacement limiterait maladies et ravageurs.',
  },
  product: { label: 'Produit', placeholder: 'Nom du produit' },
  compost: { title: 'Compost ou fumier', hint: 'Exclu de votre estimation de CO₂e' },
  quantity: {
    label: 'Quantité',
    undilutedLabel: 'Quantité avant dilution',
    unit: 'Unité',
    units: 'unités',
    countMode: 'Compter à la pièce',
    weightMode: 'Saisir le poids',
    itemCount: 'Bottes ou pièces',
    itemWeight: 'Poids unitaire',
    total: 'Total : {{weight}}',
  },
  variety: { title: 'Variété', placeholder: 'Nom de la variété' },
  labor: { title: 'Temps de travail', minutes: 'Minutes de travail', unit: 'min' },
  costs: {
    title: 'Coûts',
    titleWithSalePrice: 'Coûts et prix de vente',
    add: 'Ajouter un coût',
    label: 'Libellé du coût {{number}}',
    labelPlaceholder: 'Libellé',
    amount: 'Montant du coût {{number}}',
    amountPlaceholder: '0,00',
    remove: 'Retirer le coût {{number}}',
    salePrice: 'Prix de vente',
    salePriceHint:
      'À défaut, les recettes reprennent votre dernier prix pour cette culture, ou un prix courant.',
  },
  photos: {
    label: 'Photos ({{number}} sur {{limit}})',
    count_one: '{{count}} photo',
    count_other: '{{count}} photos',
    camera: 'Appareil',
    library: 'Galerie',
    photo: 'Photo {{number}}',
    remove: 'Retirer la photo {{number}}',
    cameraDenied: 'Cropkin a besoin d’accéder à l’appareil photo pour prendre une photo.',
    libraryDenied: 'Cropkin a besoin d’accéder à vos photos pour en ajouter une.',
    importFailed: 'Une photo n’a pas pu être ajoutée. Réessayez ou choisissez-en une autre.',
    limitExceeded: 'La limite est de {{limit}} photos : les dernières n’ont pas été ajoutées.',
  },
  note: { label: 'Note', placeholder: 'Ce que vous voulez retenir' },
  share: {
    title: 'Partager avec la communauté',
    hint: 'Les coûts et le lieu exact restent privés',
    firstPlotOnly:
      'Seule la saisie de « {{plotName}} » est partagée : la publication montre sa part de la quantité, pas le total.',
    disclosure:
      'Sont publics : votre nom, le type, la culture, la variété, la date, la quantité, la note, les photos et le lieu à {{distance}} près. Coûts, prix, temps de travail et nom de la parcelle restent privés.',
  },
  errors: {
    plotRequired: 'Choisissez une parcelle.',
    cropRequired: 'Choisissez une culture.',
    quantityRequired: 'Indiquez la quantité récoltée.',
    itemCountRequired: 'Indiquez le nombre récolté.',
    itemWeightRequired: 'Indiquez le poids unitaire.',
    amountRequired: 'Indiquez un montant ou retirez ce coût.',
    futureDate: 'Cette date est dans le futur. Choisissez un moment passé.',
    tooManyPhotos: 'Il y a trop de photos. Retirez-en.',
  },
};
