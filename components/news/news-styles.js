const NEWS_STYLES = {
  news: { type: 'news', icon: 'newspaper', tone: 'purple', gradient: 'purple' },
  announcement: { type: 'announcement', icon: 'business', tone: 'accent', gradient: 'blue' },
  road_closure: { type: 'road_closure', icon: 'warning', tone: 'warning', gradient: 'orange' },
  development: { type: 'development', icon: 'leaf', tone: 'success', gradient: 'green' },
};

/** A `type` that a later server release adds is shown as plain news. */
export const getNewsStyle = (type) => NEWS_STYLES[type] ?? NEWS_STYLES.news;
