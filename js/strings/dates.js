export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  formatDaysAgo: dayCount => `${dayCount} d ago`,
  formatWeeksAgo: weekCount => `${weekCount} wk ago`,
  formatMonthsAgo: monthCount => `${monthCount} mo ago`,
  formatYearsAgo: yearCount => `${yearCount} yr ago`,
  shortDateTemplate: 'D\u00A0MMM',
  longDateTemplate: 'D MMM YYYY',
};
