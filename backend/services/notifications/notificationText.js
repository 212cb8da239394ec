import { loadTranslations } from '../translation.js';

export const getTranslator = loadTranslations('notifications');
