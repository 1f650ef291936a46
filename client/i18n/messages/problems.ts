import { REFUSALS } from '@shared/rules/refusals';
import { MAX_PHOTOS_PER_DEFICIENCY, MAX_ROWS_PER_SITE } from '@shared/schema/limits';

import { defineMessages } from '../defineMessages';

const refusalsInEnglish: Record<keyof typeof REFUSALS, string> = REFUSALS;

export const problems = defineMessages({
  en: {
    refusal: refusalsInEnglish,
    number: {
      required: 'Enter a number',
      not_a_number: 'Enter digits only, like 12 or 12.5',
      ambiguous:
        'This can be read two ways. Leave out the separator, like 1050, or use fewer decimals',
      not_whole: 'Enter a whole number',
      out_of_range: 'Enter a number from %{min} to %{max}',
    },
    text: {
      required: 'Fill in this field',
      length: 'Use %{min} to %{max} characters',
      tooLong: 'Use at most %{max} characters',
    },
    email: 'Enter an email address, like name@company.com',
  },
  fr: {
    refusal: {
      invalid: 'La modification n’est pas valide',
      not_found: 'L’élément visé par cette modification n’existe pas',
      id_taken: 'Cet identifiant est déjà utilisé',
      forbidden: 'Votre rôle ne permet pas cette modification',
      site_forbidden: 'Vous n’avez pas accès à ce site',
      has_unresolved: 'Résolvez ou déplacez d’abord ses anomalies',
      row_code_taken: 'Une autre rangée porte déjà ce code',
      row_outside_site: 'Une rangée dépasserait les limites du site',
      too_many_rows: `Un site compte au plus ${MAX_ROWS_PER_SITE} rangées`,
      too_many_photos: `Une anomalie compte au plus ${MAX_PHOTOS_PER_DEFICIENCY} photos`,
      status_not_allowed: 'Ce changement d’état n’est pas possible',
      deficiency_closed: 'Rouvrez d’abord l’anomalie',
      repair_photo_required: 'Une photo de la réparation est requise',
      reason_required: 'Un motif est requis',
      skip_reason_required: 'Un motif est requis pour les travées non vérifiées',
      inspection_completed: 'L’inspection est déjà terminée',
      held_back: 'En attente d’une modification précédente qui a été refusée',
    },
    number: {
      required: 'Saisissez un nombre',
      not_a_number: 'Saisissez uniquement des chiffres, comme 12 ou 12,5',
      ambiguous:
        'Ce nombre est ambigu. Retirez le séparateur, comme 1050, ou mettez moins de décimales',
      not_whole: 'Saisissez un nombre entier',
      out_of_range: 'Saisissez un nombre de %{min} à %{max}',
    },
    text: {
      required: 'Remplissez ce champ',
      length: 'Saisissez de %{min} à %{max} caractères',
      tooLong: 'Saisissez au plus %{max} caractères',
    },
    email: 'Saisissez une adresse e-mail, comme nom@entreprise.fr',
  },
  es: {
    refusal: {
      invalid: 'El cambio no es válido',
      not_found: 'El elemento al que pertenece este cambio no existe',
      id_taken: 'Este identificador ya está en uso',
      forbidden: 'Su rol no permite este cambio',
      site_forbidden: 'No tiene acceso a este centro',
      has_unresolved: 'Resuelva o mueva antes sus deficiencias',
      row_code_taken: 'Otra alineación ya tiene este código',
      row_outside_site: 'Una alineación quedaría fuera del centro',
      too_many_rows: `Un centro admite hasta ${MAX_ROWS_PER_SITE} alineaciones`,
      too_many_photos: `Una deficiencia admite hasta ${MAX_PHOTOS_PER_DEFICIENCY} fotos`,
      status_not_allowed: 'Este cambio de estado no es posible',
      deficiency_closed: 'Reabra antes la deficiencia',
      repair_photo_required: 'Se requiere una foto de la reparación',
      reason_required: 'Se requiere un motivo',
      skip_reason_required: 'Se requiere un motivo para los módulos sin revisar',
      inspection_completed: 'La inspección ya está completada',
      held_back: 'A la espera de un cambio anterior que fue rechazado',
    },
    number: {
      required: 'Escriba un número',
      not_a_number: 'Escriba solo cifras, como 12 o 12,5',
      ambiguous: 'Este número es ambiguo. Quite el separador, como 1050, o use menos decimales',
      not_whole: 'Escriba un número entero',
      out_of_range: 'Escriba un número de %{min} a %{max}',
    },
    text: {
      required: 'Rellene este campo',
      length: 'Use de %{min} a %{max} caracteres',
      tooLong: 'Use como máximo %{max} caracteres',
    },
    email: 'Escriba una dirección de correo, como nombre@empresa.es',
  },
});
