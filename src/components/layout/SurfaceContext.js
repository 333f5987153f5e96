import {createContext} from 'react';

/** The key in `colors` of what lies behind a field: 'background' or 'surface'. */
export const SurfaceContext = createContext('surface');
