import NewsIcon from '@mui/icons-material/NewspaperRounded';
import { loadLazily } from '../ui/load-lazily.js';

const NewsList = loadLazily(() => import('./NewsList.jsx'), 'NewsList');
const NewsForm = loadLazily(() => import('./NewsForm.jsx'), 'NewsForm');

export const newsFeature = {
  roles: ['editor'],
  menuItems: [{ label: 'Hírek', path: '/news', icon: NewsIcon }],
  resources: [{ name: 'news', list: NewsList, create: NewsForm, edit: NewsForm }],
  errorMessages: {
    line_too_short: 'Jelöljön ki legalább két pontot a térképen.',
    ends_before_start: 'A lezárás vége legyen későbbi a kezdeténél.',
    html_too_deep: 'A szövegben túl sok egymásba ágyazott felsorolás vagy táblázat van.',
    unknown_topic: 'Az egyik témát időközben törölték. Vegye le a hírről.',
  },
};
