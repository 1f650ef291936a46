import { defineMessages } from '../defineMessages';

export const browser = defineMessages({
  en: {
    otherTab: {
      title: 'Rackwalk is open in another tab',
      message: 'Carry on there, or close it and this tab takes over. Your saved work is safe.',
    },
    insecure: {
      title: 'Rackwalk needs HTTPS',
      message:
        'Without it, browsers withhold the camera and offline storage. Open the https:// address, or ask your admin for it.',
    },
    updateReady: 'A new version of Rackwalk is ready. Work that is waiting to sync is kept.',
    update: 'Update now',
  },
  fr: {
    otherTab: {
      title: 'Rackwalk est ouvert dans un autre onglet',
      message:
        'Continuez dans l’autre onglet, ou fermez-le pour reprendre ici. Votre travail enregistré est conservé.',
    },
    insecure: {
      title: 'Rackwalk nécessite HTTPS',
      message:
        'Sans HTTPS, le navigateur bloque l’appareil photo et le stockage hors ligne. Ouvrez l’adresse en https:// ou demandez-la à votre administrateur.',
    },
    updateReady:
      'Une nouvelle version de Rackwalk est prête. Le travail en attente de synchronisation est conservé.',
    update: 'Mettre à jour',
  },
  es: {
    otherTab: {
      title: 'Rackwalk está abierto en otra pestaña',
      message: 'Continúe allí, o ciérrela para seguir en esta. Su trabajo guardado está a salvo.',
    },
    insecure: {
      title: 'Rackwalk necesita HTTPS',
      message:
        'Sin HTTPS, el navegador bloquea la cámara y el almacenamiento sin conexión. Abra la dirección https:// o pídasela a su administrador.',
    },
    updateReady:
      'Hay una nueva versión de Rackwalk. El trabajo pendiente de sincronizar se conserva.',
    update: 'Actualizar ahora',
  },
});
