// Chinese resident IDs. Passports and old 15-digit IDs carry no check character.

const WEIGHTS = [7, 9, 10, 5, 8, 4, 2, 1, 6, 3, 7, 9, 10, 5, 8, 4, 2];

export const isResidentId = idNumber => /^\d{17}[\dX]$/.test(idNumber);

export function hasValidCheckCharacter(residentId) {
  const sum = WEIGHTS.reduce((total, weight, index) => total + weight * residentId[index], 0);
  return '10X98765432'[sum % 11] === residentId[17];
}

export const maskIdNumber = idNumber => idNumber.slice(-2).padStart(idNumber.length, '•');
