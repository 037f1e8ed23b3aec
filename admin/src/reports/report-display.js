import { DAY_MS } from '@kapualj/domain/budapest-time';
import { FILL_COLORS } from '@kapualj/domain/design-tokens';
import { REPORT_CATEGORY_LABELS } from '@kapualj/domain/reports';
import { sendStaffRequest } from '../api/request.js';

const MAX_EXCERPT_LENGTH = 90;

export const STATUS_STYLES = {
  submitted: { tone: 'warning', color: FILL_COLORS.orange },
  accepted: { tone: 'accent', color: FILL_COLORS.blue },
  in_progress: { tone: 'accent', color: FILL_COLORS.blue },
  resolved: { tone: 'success', color: FILL_COLORS.green },
  rejected: { tone: 'neutral', color: FILL_COLORS.slate },
};

export const toChoices = (labels) => Object.entries(labels).map(([id, name]) => ({ id, name }));

export const CATEGORY_CHOICES = toChoices(REPORT_CATEGORY_LABELS);

export const formatReference = ({ referenceNumber, category }) =>
  `${referenceNumber} · ${REPORT_CATEGORY_LABELS[category]}`;

export function formatExcerpt({ description }) {
  const characters = [...description];
  if (characters.length <= MAX_EXCERPT_LENGTH) return description;
  return `${characters.slice(0, MAX_EXCERPT_LENGTH).join('').trimEnd()}…`;
}

export function formatAge({ createdAt }) {
  const dayCount = Math.floor((Date.now() - Date.parse(createdAt)) / DAY_MS);
  return dayCount < 1 ? 'egy napon belül' : `${dayCount} napja`;
}

export const sendReportAction = ({ id }, action, body, method = 'POST') =>
  sendStaffRequest(`/reports/${id}/${action}`, { method, body });
