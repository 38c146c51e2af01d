import {SetDetailScreen} from './SetDetailScreen';

export const setDetailScreens = [{name: 'SetDetail', component: SetDetailScreen}];
