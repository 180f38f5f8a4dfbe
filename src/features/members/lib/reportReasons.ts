import type { ReportReason } from '../../../api/generated';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or scam',
  harassment: 'Harassment or threats',
  inappropriate: 'Inappropriate content',
  other: 'Something else',
};

export const REPORT_REASONS = Object.keys(REPORT_REASON_LABELS) as ReportReason[];
