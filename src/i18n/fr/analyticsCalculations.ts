import type { analyticsCalculations as english } from '../en/analyticsCalculations';

export const analyticsCalculations: typeof english = {
  missing: {
    no_activity: {
      title: 'Aucune activité',
      hint: 'Rien n’est noté sur cette période.',
    },
    no_harvest: {
      title: 'Pas de récolte',
      hint: 'Notez une récolte pour obtenir ce chiffre.',
    },
    no_costs: {
      title: 'Aucun coût noté',
      hint: 'Ajoutez des coûts à une activité pour obtenir ce chiffre.',
    },
    no_price: {
      title: 'Pas de prix',
      hint: 'Ajoutez un prix de vente à une récolte pour obtenir ce chiffre.',
    },
    no_baseline: {
      title: 'Pas de référence',
      hint: 'Définissez une référence à laquelle comparer vos coûts.',
    },
    no_watering_in_liters: {
      title: 'Aucun volume noté',
      hint: 'Notez un arrosage avec son volume pour obtenir ce chiffre.',
    },
    approximate_area: {
      title: 'Surface imprécise',
      hint: 'Définissez la surface de cette culture pour obtenir ce chiffre.',
    },
    no_input_quantity: {
      title: 'Pas de quantité',
      hint: 'Ajoutez un poids ou un volume à vos engrais et traitements.',
    },
    no_footprint: {
      title: 'Pas de donnée en magasin',
      hint: 'Nous n’avons pas l’empreinte en magasin de cette récolte.',
    },
    no_labor: {
      title: 'Aucun temps noté',
      hint: 'Ajoutez le temps passé à une activité pour obtenir ce chiffre.',
    },
  },
  formulas: {
    savingsEur:
      'Votre récolte au prix de référence, moins tous vos coûts. Le résultat ne descend pas sous zéro.',
    yieldKgPerM2: 'Votre récolte, divisée par la surface cultivée.',
    costPerKgEur: 'Vos coûts, divisés par votre récolte. Votre temps n’est pas chiffré.',
    revenueEur:
      'Chaque récolte à son prix de vente, sinon à votre dernier prix pour la culture, sinon à un prix courant.',
    marginEur: 'La valeur de votre récolte, moins vos coûts. Votre temps n’est pas chiffré.',
    waterLPerM2: 'L’eau notée, divisée par la surface.',
    waterSavedL: 'La référence de chaque parcelle arrosée, moins l’eau notée.',
    co2eKg:
      'Le poids de vos engrais et produits de traitement, multiplié par un facteur d’émission forfaitaire.',
    co2SavedKg:
      'L’empreinte de la même récolte achetée en magasin, moins celle de vos engrais et traitements. C’est une estimation.',
    laborMin: 'La somme des temps notés sur vos activités.',
    comparison:
      'La médiane est la valeur du milieu parmi les personnes de votre région et de votre niveau qui ont cette culture.',
    prediction:
      'Une droite de tendance sur vos dernières saisons terminées, trois au plus, prolongée d’une saison.',
  },
  lines: {
    harvest: 'Récolte',
    area: 'Surface',
    costs: 'Vos coûts',
    sale_price: 'Récolte à vos prix de vente',
    latest_price: 'Récolte à vos derniers prix',
    reference_price: 'Récolte aux prix courants',
    baselineCost: 'Récolte au prix de référence',
    water: 'Eau utilisée',
    baselineWater: 'Référence · {{plot}}',
    wateredWeeks_one: '{{count}} semaine arrosée',
    wateredWeeks_other: '{{count}} semaines arrosées',
    fertilizer: 'Vos engrais',
    treatment: 'Vos traitements',
    shopFootprint: 'Empreinte en magasin',
  },
  notes: {
    aboveBaseline: 'Vos coûts dépassent la référence de {{amount}}.',
    costBaseline:
      'La référence est une estimation, fondée sur l’achat en conventionnel. Vous pouvez définir la vôtre pour chaque culture.',
    waterBaseline:
      'La référence est notre estimation : {{weeklyRate}} par semaine où un arrosage est noté.',
    referencePrice:
      'Les prix courants sont une estimation. Ajoutez un prix de vente à une récolte pour utiliser le vôtre.',
    noCosts: 'Aucun coût n’est noté, donc rien n’est déduit.',
    noPrice: 'Non compté : {{weight}} sans prix.',
    noBaseline: 'Non compté : {{weight}} sans référence.',
    noFootprint: 'Non compté : {{weight}} sans empreinte connue en magasin.',
    compost: 'Le compost et le fumier ne sont pas comptés.',
    unmeasuredInputs: 'Les produits notés sans poids ni volume ne sont pas comptés.',
    wholePlotShare:
      'Ce chiffre inclut la part de la culture dans les travaux notés pour toute une parcelle.',
    peerPrivacy: 'Seules les médianes sont partagées. Personne ne voit vos chiffres.',
    provisional: 'Le résultat est provisoire, car il utilise la saison en cours.',
    fallingTrend: 'La droite atteint zéro : nous montrons vos rendements passés, sans prévision.',
    roundedRates:
      'Les prix et taux affichés sont des moyennes arrondies. Le résultat utilise les valeurs exactes.',
  },
};
