import { MAX_DESCRIPTION_LENGTH, MIN_DESCRIPTION_LENGTH } from '@kapualj/domain/reports';
import ReportIcon from '@mui/icons-material/CampaignRounded';
import ReplyIcon from '@mui/icons-material/QuickreplyRounded';
import { loadLazily } from '../ui/load-lazily.js';
import { OpenReportsCard, ReportStatisticsPanel } from './ReportDashboard.jsx';

const ReplyForm = loadLazily(() => import('./Replies.jsx'), 'ReplyForm');

export const reportsFeature = {
  roles: ['report_handler'],
  menuItems: [
    { label: 'Bejelentések', path: '/reports', icon: ReportIcon },
    { label: 'Válaszsablonok', path: '/report-replies', icon: ReplyIcon },
  ],
  resources: [
    {
      name: 'reports',
      list: loadLazily(() => import('./ReportList.jsx'), 'ReportList'),
      create: loadLazily(() => import('./ReportCreate.jsx'), 'ReportCreate'),
      edit: loadLazily(() => import('./ReportPage.jsx'), 'ReportPage'),
    },
    {
      name: 'report-replies',
      list: loadLazily(() => import('./Replies.jsx'), 'ReplyList'),
      create: ReplyForm,
      edit: ReplyForm,
    },
  ],
  routes: [
    {
      path: '/work-sheets/:id',
      component: loadLazily(() => import('./WorkSheet.jsx'), 'WorkSheet'),
    },
  ],
  dashboardCards: [OpenReportsCard],
  dashboardPanels: [ReportStatisticsPanel],
  errorMessages: {
    description_too_short: `Írjon legalább ${MIN_DESCRIPTION_LENGTH} karaktert.`,
    description_too_long: `A leírás legfeljebb ${MAX_DESCRIPTION_LENGTH} karakter lehet.`,
    outside_district: 'Ez a hely a kerületen kívül esik.',
    rejection_note_required: 'Írja meg a bejelentőnek az elutasítás okát.',
    status_unchanged: 'A bejelentés már ebben az állapotban van.',
    report_merged: 'Ezt a bejelentést időközben összevonták egy másikkal.',
    invalid_merge_target: 'Ezzel a bejelentéssel nem vonható össze.',
    merge_target_not_accepted:
      'A másik bejelentés még nincs befogadva. Előbb fogadja be, vagy azt vonja össze ezzel.',
    invalid_assignee: 'Ez a munkatárs már nem kezelhet bejelentéseket.',
  },
};
