import ar from './locales/ar';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';
import nl from './locales/nl';
import ru from './locales/ru';

export const RESOURCES_BY_LOCALE = { ar, en, es, fr, nl, ru };
