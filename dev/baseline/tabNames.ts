/** The labels of the app's tabs, in the order of its tab bar. */
export const TAB_NAMES = ['ホーム', '復習', '苦手', '記録', '設定'];
