export const DUE_TONES = { overdue: 'danger', dueSoon: 'accent', later: 'neutral' };
