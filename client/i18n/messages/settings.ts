import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  en: {
    thisDevice: 'This device',
    language: 'Language',
    automatic: 'Auto',
    appearance: 'Appearance',
    light: 'Light',
    dark: 'Dark',
    photoQuality: 'Photo quality',
    standard: 'Standard 1600 px',
    high: 'High 2400 px',
    photoHint: 'High shows finer cracks, and takes about twice the space and upload time.',
    version: 'Rackwalk version %{version}',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutAnyway: 'Sign out anyway',
    pendingWarning: {
      one: '%{count} item has not reached the server. It stays on this device, and nobody else sees it until you sign in here again.',
      other:
        '%{count} items have not reached the server. They stay on this device, and nobody else sees them until you sign in here again.',
    },
    offlineWarning: 'You will need a connection to sign in again.',
  },
  fr: {
    thisDevice: 'Cet appareil',
    language: 'Langue',
    automatic: 'Auto',
    appearance: 'Apparence',
    light: 'Claire',
    dark: 'Sombre',
    photoQuality: 'Qualité des photos',
    standard: 'Standard 1600 px',
    high: 'Haute 2400 px',
    photoHint:
      'La haute qualité montre les fissures fines, mais double environ le poids et le temps d’envoi.',
    version: 'Rackwalk version %{version}',
    signOut: 'Se déconnecter',
    signOutTitle: 'Se déconnecter\u00a0?',
    signOutAnyway: 'Se déconnecter quand même',
    pendingWarning: {
      one: '%{count} élément n’a pas atteint le serveur. Il reste sur cet appareil, et personne ne le verra avant votre prochaine connexion ici.',
      other:
        '%{count} éléments n’ont pas atteint le serveur. Ils restent sur cet appareil, et personne ne les verra avant votre prochaine connexion ici.',
    },
    offlineWarning: 'Il vous faudra du réseau pour vous reconnecter.',
  },
  es: {
    thisDevice: 'Este dispositivo',
    language: 'Idioma',
    automatic: 'Auto',
    appearance: 'Apariencia',
    light: 'Clara',
    dark: 'Oscura',
    photoQuality: 'Calidad de las fotos',
    standard: 'Estándar 1600 px',
    high: 'Alta 2400 px',
    photoHint:
      'La calidad alta muestra grietas más finas, pero ocupa y tarda en subir cerca del doble.',
    version: 'Rackwalk versión %{version}',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutAnyway: 'Cerrar sesión igualmente',
    pendingWarning: {
      one: '%{count} elemento no ha llegado al servidor. Queda en este dispositivo y nadie lo verá hasta que usted vuelva a entrar aquí.',
      other:
        '%{count} elementos no han llegado al servidor. Quedan en este dispositivo y nadie los verá hasta que usted vuelva a entrar aquí.',
    },
    offlineWarning: 'Necesitará conexión para volver a entrar.',
  },
});
