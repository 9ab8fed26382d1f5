// Reads a request's body and holds it, with the path and query, to the route's schemas.
import express from 'express';
import multer from 'multer';
import { Refusal } from '../../rules/errors/index.js';
import { parseInput } from '../../rules/problems/index.js';

export const JSON_LIMIT_MB = 1;
const MAX_DEPTH = 10;

// Any content type is read as JSON: ignoring a mislabelled body would drop what it asked for.
export const readJson = express.json({ limit: `${JSON_LIMIT_MB}mb`, type: () => true });

export function readUpload(maxMegabytes) {
  const read = multer({
    limits: { fileSize: maxMegabytes * 2 ** 20, files: 1, fields: 10 },
  }).single('file');
  return (request, response, next) =>
    read(request, response, error => {
      if (error?.code === 'LIMIT_FILE_SIZE') {
        next(new Refusal('too_large', { max: `${maxMegabytes} MB` }));
      } else next(error || !request.file ? new Refusal('file_missing') : undefined);
    });
}

function refuseUnstorable(value, depth = 0) {
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed()) throw new Refusal('unsupported_character');
  } else if (value && typeof value === 'object') {
    if (depth > MAX_DEPTH) throw new Refusal('too_deep', { max: MAX_DEPTH });
    for (const key of Object.keys(value)) {
      refuseUnstorable(key);
      refuseUnstorable(value[key], depth + 1);
    }
  }
}

export const checkInput = route => (request, _response, next) => {
  const { params, query, body = {} } = request;
  refuseUnstorable([params, query, body]);
  request.input = {
    ...params,
    query: route.query && parseInput(route.query, query),
    body: route.body && parseInput(route.body, body),
    file: request.file,
  };
  next();
};
