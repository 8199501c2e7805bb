/** On a phone, the navigators take a covered screen out of view by themselves. */
export { Fragment as UnseenWhenCovered } from 'react';
