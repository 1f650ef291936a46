import { defineMessages } from '../defineMessages';

export const dashboard = defineMessages({
  en: {
    worst: {
      high: { one: '%{count} High deficiency', other: '%{count} High deficiencies' },
      medium: {
        one: '%{count} Medium deficiency, no High',
        other: '%{count} Medium deficiencies, no High',
      },
      low: {
        one: '%{count} Low deficiency, nothing worse',
        other: '%{count} Low deficiencies, nothing worse',
      },
    },
    nothingOpen: 'No open deficiencies',
    keepChecking: 'Walk the aisles regularly, and record any damage at once.',
    showOnLayout: 'See the layout',
    byPriority: 'Open by priority',
    byComponent: 'Open by component',
    unresolved: { one: 'deficiency', other: 'deficiencies' },
    locations: 'Pallet locations',
    ofTotal: 'of %{total}',
    overOrBlocked: 'Over capacity or blocked',
    inspection: {
      title: 'Latest inspection',
      none: 'This site has not been assessed yet.',
      open: 'Go to inspections',
      underWay: {
        one: '%{count} other assessment under way',
        other: '%{count} other assessments under way',
      },
    },
  },
  fr: {
    worst: {
      high: {
        one: '%{count} anomalie de priorité haute',
        other: '%{count} anomalies de priorité haute',
      },
      medium: {
        one: '%{count} anomalie de priorité moyenne, aucune haute',
        other: '%{count} anomalies de priorité moyenne, aucune haute',
      },
      low: {
        one: '%{count} anomalie de priorité basse, rien de plus grave',
        other: '%{count} anomalies de priorité basse, rien de plus grave',
      },
    },
    nothingOpen: 'Aucune anomalie ouverte',
    keepChecking: 'Parcourez régulièrement les allées et signalez tout dommage sans attendre.',
    showOnLayout: 'Voir le plan',
    byPriority: 'Ouvertes, par priorité',
    byComponent: 'Ouvertes, par composant',
    unresolved: { one: 'anomalie', other: 'anomalies' },
    locations: 'Emplacements',
    ofTotal: 'sur %{total}',
    overOrBlocked: 'En surcharge ou bloqués',
    inspection: {
      title: 'Dernière inspection',
      none: 'Ce site n’a pas encore été évalué.',
      open: 'Voir les inspections',
      underWay: {
        one: '%{count} autre évaluation en cours',
        other: '%{count} autres évaluations en cours',
      },
    },
  },
  es: {
    worst: {
      high: {
        one: '%{count} deficiencia de prioridad alta',
        other: '%{count} deficiencias de prioridad alta',
      },
      medium: {
        one: '%{count} deficiencia de prioridad media, ninguna alta',
        other: '%{count} deficiencias de prioridad media, ninguna alta',
      },
      low: {
        one: '%{count} deficiencia de prioridad baja, nada más grave',
        other: '%{count} deficiencias de prioridad baja, nada más grave',
      },
    },
    nothingOpen: 'No hay deficiencias abiertas',
    keepChecking: 'Recorra los pasillos con regularidad y registre cualquier daño de inmediato.',
    showOnLayout: 'Ver el plano',
    byPriority: 'Abiertas por prioridad',
    byComponent: 'Abiertas por componente',
    unresolved: { one: 'deficiencia', other: 'deficiencias' },
    locations: 'Ubicaciones',
    ofTotal: 'de %{total}',
    overOrBlocked: 'Con sobrecarga o bloqueadas',
    inspection: {
      title: 'Última inspección',
      none: 'Este centro aún no se ha evaluado.',
      open: 'Ir a inspecciones',
      underWay: {
        one: '%{count} evaluación más en curso',
        other: '%{count} evaluaciones más en curso',
      },
    },
  },
});
