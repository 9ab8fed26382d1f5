import { useState } from 'react';
import { v4 as uuid } from 'uuid';

/** The id of what this screen will create, so that a double tap or a retry creates it once. */
export const useClientId = () => useState(() => uuid())[0];
