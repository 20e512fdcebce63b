import { z } from 'zod';
import { MAX_SCANNED_TEXT_LENGTH } from '../../constants/limits';
import { calendarDate, currencyCode, longText, shortText } from '../../domain/schemas/fields';

const MAX_SUGGESTION_COUNT = 100;

const defineSuggestion = (field, valueSchema) =>
  z.object({
    field: z.literal(field),
    value: valueSchema,
    confidence: z.number().min(0).max(1),
    line: longText.optional(),
    currency: currencyCode.optional(),
  });

const replySchema = z
  .array(
    z.discriminatedUnion('field', [
      defineSuggestion('date', calendarDate),
      defineSuggestion('amount', z.string().regex(/^-?\d{1,9}(\.\d{1,3})?$/)),
      defineSuggestion('vendor', shortText.trim().min(1)),
      defineSuggestion('frameNumber', shortText.trim().min(1)),
      defineSuggestion('text', z.string().max(MAX_SCANNED_TEXT_LENGTH)),
    ]),
  )
  .max(MAX_SUGGESTION_COUNT);

/** Turns the endpoint's JSON `reply` into OcrSuggestions, best first. Throws if it is malformed. */
export const parseCloudReply = (reply) =>
  replySchema
    .parse(reply)
    .map((suggestion) => ({ ...suggestion, source: 'cloud' }))
    .sort((left, right) => right.confidence - left.confidence);
