export { createSkinSearch, MAX_QUERY_LENGTH } from './skin-search';
