import * as contract from '@spoorbook/contract';
import { z, type ZodType } from 'zod';
import { createDocument, type ZodOpenApiResponsesObject } from 'zod-openapi';

function describeJson(description: string, schema: ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

/** Describes a 200 response with `schema`, or a 204 response without one, and the errors. */
function describeResponses(schema?: ZodType): ZodOpenApiResponsesObject {
  return {
    ...(schema ? { 200: describeJson('OK', schema) } : { 204: { description: 'No content' } }),
    '4XX': describeJson('Rejected. A 429 has a Retry-After header.', contract.errorResponseSchema),
    '5XX': describeJson(
      'Failed. A temporary 503 has a Retry-After header.',
      contract.errorResponseSchema,
    ),
  };
}

const installHeaderSchema = z.object({ [contract.INSTALL_ID_HEADER]: z.uuid() });

const identifyFormSchema = z.object({
  photos: z.array(z.file().mime('image/jpeg')).min(1).max(contract.MAX_PHOTOS_PER_JOB),
  ...contract.identifyFieldsSchema.shape,
});

export function createOpenApiDocument() {
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Spoorbook API', version: '1.0.0' },
    components: {
      schemas: {
        Error: contract.errorResponseSchema,
        Fact: contract.factSchema,
        Taxon: contract.taxonSchema,
      },
    },
    paths: {
      '/health': {
        get: {
          summary: 'Report readiness',
          responses: {
            200: describeJson('The database is reachable', contract.healthResponseSchema),
            503: describeJson('The database is unreachable', contract.healthResponseSchema),
          },
        },
      },
      '/identify': {
        post: {
          summary: 'Score photos of one animal',
          requestBody: {
            required: true,
            content: { 'multipart/form-data': { schema: identifyFormSchema } },
          },
          responses: describeResponses(contract.identifyResponseSchema),
        },
      },
      '/taxa': {
        get: {
          summary: 'Search taxa by name',
          requestParams: { query: contract.taxonSearchQuerySchema },
          responses: describeResponses(contract.taxonSearchResponseSchema),
        },
      },
      '/taxa/{id}': {
        get: {
          summary: 'Get a taxon and its Facts',
          requestParams: { path: contract.taxonPathSchema },
          responses: describeResponses(contract.taxonResponseSchema),
        },
      },
      '/taxa/{id}/records': {
        get: {
          summary: 'Get occurrence records on the grid',
          requestParams: { path: contract.taxonPathSchema, query: contract.recordsQuerySchema },
          responses: describeResponses(contract.recordsResponseSchema),
        },
      },
      '/taxa/{id}/ask': {
        post: {
          summary: 'Answer a question from the Facts of a taxon',
          requestParams: { path: contract.taxonPathSchema },
          requestBody: {
            required: true,
            ...describeJson('The question', contract.askRequestSchema),
          },
          responses: describeResponses(contract.askResponseSchema),
        },
      },
      '/reference-photos/{id}.jpg': {
        get: {
          summary: 'Get the image of a photo Fact',
          requestParams: {
            path: contract.referencePhotoPathSchema,
            query: contract.referencePhotoQuerySchema,
          },
          responses: {
            200: { description: 'OK', content: { 'image/jpeg': {} } },
            '4XX': describeJson('Rejected', contract.errorResponseSchema),
          },
        },
      },
      '/explore': {
        get: {
          summary: 'List the taxa recorded in an area and month',
          requestParams: { query: contract.exploreQuerySchema },
          responses: describeResponses(contract.exploreResponseSchema),
        },
      },
      '/follows': {
        delete: {
          summary: 'Delete all follows of an install',
          requestParams: { header: installHeaderSchema },
          responses: describeResponses(),
        },
      },
      '/follows/updates': {
        get: {
          summary: 'Count new records for each follow',
          requestParams: { header: installHeaderSchema, query: contract.followCursorQuerySchema },
          responses: describeResponses(contract.followUpdatesResponseSchema),
        },
      },
      '/follows/{id}': {
        put: {
          summary: 'Create or replace a follow',
          requestParams: { header: installHeaderSchema, path: contract.followPathSchema },
          requestBody: {
            required: true,
            ...describeJson('The follow', contract.followRequestSchema),
          },
          responses: describeResponses(),
        },
        delete: {
          summary: 'Delete a follow',
          requestParams: { header: installHeaderSchema, path: contract.followPathSchema },
          responses: describeResponses(),
        },
      },
      '/follows/{id}/records': {
        get: {
          summary: 'List the new records of a follow',
          requestParams: {
            header: installHeaderSchema,
            path: contract.followPathSchema,
            query: contract.followCursorQuerySchema,
          },
          responses: describeResponses(contract.followRecordsResponseSchema),
        },
      },
    },
  });
}
