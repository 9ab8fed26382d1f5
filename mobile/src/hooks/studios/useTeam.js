import { useStudio } from './useStudio';

const NOBODY = [];

/** The studio's members, once they are known. */
export const useTeam = () => useStudio().data?.members ?? NOBODY;
