import { defineMessages } from '../defineMessages';

export const history = defineMessages({
  en: {
    title: 'History',
    recorded: 'Recorded',
    more: 'Show earlier changes',
    change: '%{field}: %{from} → %{to}',
    asked: 'Asked for %{status}, but another change prevailed',
    reason: 'Reason: %{reason}',
    flagged: 'Marked for review',
    noEffect: 'Made an edit, but another change prevailed',
    action: {
      still_there: 'Re-checked: still there',
      worse: 'Re-checked: worse',
      confirmed: 'Reviewed: outcome confirmed',
      restored: 'Reviewed: restored as High',
    },
  },
  fr: {
    title: 'Historique',
    recorded: 'Signalée',
    more: 'Afficher les modifications antérieures',
    change: '%{field}\u00a0: %{from} → %{to}',
    asked: 'État %{status} demandé, mais une autre modification a prévalu',
    reason: 'Motif\u00a0: %{reason}',
    flagged: 'Marquée à vérifier',
    noEffect: 'Modification faite, mais une autre a prévalu',
    action: {
      still_there: 'Contrôlée\u00a0: toujours là',
      worse: 'Contrôlée\u00a0: aggravée',
      confirmed: 'Vérifiée\u00a0: résultat confirmé',
      restored: 'Vérifiée\u00a0: rétablie en priorité haute',
    },
  },
  es: {
    title: 'Historial',
    recorded: 'Registrada',
    more: 'Mostrar cambios anteriores',
    change: '%{field}: %{from} → %{to}',
    asked: 'Pidió el estado %{status}, pero prevaleció otro cambio',
    reason: 'Motivo: %{reason}',
    flagged: 'Marcada para revisión',
    noEffect: 'Hizo un cambio, pero prevaleció otro',
    action: {
      still_there: 'Comprobada: sigue igual',
      worse: 'Comprobada: peor',
      confirmed: 'Revisada: resultado confirmado',
      restored: 'Revisada: restablecida como alta',
    },
  },
});
