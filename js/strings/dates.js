export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  formatDaysAgo: dayCount => `${dayCount} d ago`,
  formatWeeksAgo: weekCount => `${weekCount} wk ago`,
  formatMonthsAgo: monthCount => `${monthCount} mo ago`,
  formatYearsAgo: yearCount => `${yearCount} yr ago`,
  shortDateTemplate: 'D MMM',
  longDateTemplate: 'D MMM YYYY',
};
