import PollIcon from '@mui/icons-material/PollRounded';
import { loadLazily } from '../ui/load-lazily.js';

const SurveyList = loadLazily(() => import('./SurveyList.jsx'), 'SurveyList');
const SurveyForm = loadLazily(() => import('./SurveyForm.jsx'), 'SurveyForm');
const ResultsPage = loadLazily(() => import('./ResultsPage.jsx'), 'ResultsPage');

export const surveysFeature = {
  roles: ['editor'],
  menuItems: [{ label: 'Kérdőívek', path: '/surveys', icon: PollIcon }],
  resources: [{ name: 'surveys', list: SurveyList, create: SurveyForm, edit: SurveyForm }],
  routes: [{ path: '/surveys/:id/results', component: ResultsPage }],
  errorMessages: {
    no_questions: 'Vegyen fel legalább egy kérdést.',
    too_few_options: 'Adjon meg legalább két válaszlehetőséget.',
    duplicate_option: 'Egy válaszlehetőség kétszer szerepel.',
    closes_before_opening: 'A zárás legyen későbbi a nyitásnál.',
    questions_frozen: 'Már érkezett válasz, ezért a kérdések nem módosíthatók.',
    survey_has_responses:
      'Már érkezett válasz, ezért a kérdőív nem törölhető. Piszkozatként elrejtheti.',
  },
};
