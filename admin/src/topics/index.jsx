import TopicIcon from '@mui/icons-material/SellRounded';
import { MAX_TOPIC_COUNT } from '@kapualj/domain/users';
import { loadLazily } from '../ui/load-lazily.js';

const TopicList = loadLazily(() => import('./TopicList.jsx'), 'TopicList');
const TopicForm = loadLazily(() => import('./TopicForm.jsx'), 'TopicForm');

export const topicsFeature = {
  roles: ['editor'],
  menuItems: [{ label: 'Témák', path: '/topics', icon: TopicIcon }],
  resources: [{ name: 'topics', list: TopicList, create: TopicForm, edit: TopicForm }],
  errorMessages: {
    topic_exists: 'Ilyen nevű téma már van, vagy egy meglévő témát korábban így hívtak.',
    topic_built_in: 'A beépített hírtípusok nem törölhetők.',
    too_many_topics: `Legfeljebb ${MAX_TOPIC_COUNT} téma lehet. Előbb töröljön egyet.`,
    letter_or_digit_required: 'A névben legyen betű vagy számjegy.',
  },
};
