import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unknown: 'Une erreur est survenue. Veuillez réessayer.',
  network_error: 'Cropkin ne parvient pas à joindre le serveur. Vérifiez votre connexion.',
  timeout: 'Le serveur met trop de temps à répondre.',
  service_unavailable: 'Le serveur est momentanément indisponible.',
  rate_limited: 'Trop de tentatives. Patientez un moment avant de réessayer.',
  invalid_input: 'Le serveur a refusé l’une des valeurs.',
  body_too_large: 'C’est trop volumineux pour être envoyé.',
  invalid_credentials: 'L’e-mail ou le mot de passe est incorrect.',
  email_taken: 'Un compte existe déjà pour cet e-mail. Connectez-vous.',
  password_too_long: 'Ce mot de passe est trop long.',
  future_date: 'Sa date est dans le futur.',
  invalid_polygon: 'Les côtés de son contour se croisent.',
  too_many_photos: 'Avec celles ajoutées sur un autre appareil, il y a plus de 6 photos.',
  photo_not_found: 'L’une de ses photos n’est plus disponible.',
  activity_not_found: 'Cette activité a été supprimée sur un autre appareil.',
  plot_not_found: 'La parcelle a été supprimée sur un autre appareil.',
  task_not_found: 'Cette tâche a été supprimée sur un autre appareil.',
  plot_has_activities: 'La parcelle a des activités. Vous pouvez l’archiver.',
  parent_rejected: 'Sa parcelle n’a pas été enregistrée. Corrigez d’abord la parcelle.',
  missing_on_server:
    'Le serveur a été restauré depuis une sauvegarde qui ne contient pas cette saisie.',
};
