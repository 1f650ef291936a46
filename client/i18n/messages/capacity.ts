import { defineMessages } from '../defineMessages';

export const capacity = defineMessages({ en: {}, fr: {}, es: {} });
