import { defineMessages } from '../defineMessages';

export const bay = defineMessages({ en: {}, fr: {}, es: {} });
