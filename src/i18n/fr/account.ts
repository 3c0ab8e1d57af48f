import type { account as english } from '../en/account';

export const account: typeof english = {
  export: {
    preparing: 'Préparation du fichier…',
    downloading: 'Téléchargement…',
    percent: '{{percent}} %',
  },
};
