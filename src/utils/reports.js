export const REPORT_REASON_LABELS = {
  spam: 'Spam or scam',
  harassment: 'Harassment or threats',
  offensive_content: 'Hateful or explicit content',
  impersonation: 'Impersonation',
  other: 'Something else',
};
