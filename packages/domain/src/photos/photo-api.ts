import Joi from 'joi';
import { buildRequest } from '../api/build-request';
import { defineCommand, defineEndpoint } from '../api/endpoint';
import { createNullableTextSchema, daySchema, idSchema, instantSchema } from '../api/field-schemas';
import type { UploadReceipt } from '../api/media';
import { locationFixSchema } from '../projects/geofence';
import { PHOTO_KINDS, type PhotoEdit, type PhotoInput } from './photo';
import { MAX_PHOTO_SIZE_PX, shapesSchema } from './shape';

export interface PhotoKey {
  projectId: string;
  id: string;
}

export interface PhotoUpdateInput extends PhotoKey, PhotoEdit {}

export interface PhotoLinkInput {
  projectId: string;
  logEntryId: string;
  linkedIds: string[];
  unlinkedIds: string[];
}

export interface PhotoFileKey extends PhotoKey {
  companyId: string;
}

/** The longer side of each rendition. All of them have the annotation drawn in. */
export const RENDITION_SIZES_PX = { annotated: MAX_PHOTO_SIZE_PX, preview: 800, thumbnail: 480 };

export type Rendition = keyof typeof RENDITION_SIZES_PX;

export interface RenditionKey extends PhotoFileKey {
  shapesHash: string;
  rendition: Rendition;
}

export const MAX_CAPTION_LENGTH = 300;

const PHOTO_PATH = '/photos/:projectId/:id';
const ORIGINAL_PATH = '/photos/:companyId/:projectId/:id.jpg';

const photoKeySchemas = { projectId: idSchema, id: idSchema };
const fileKeySchemas = { companyId: idSchema, ...photoKeySchemas };
const editSchemas = { caption: createNullableTextSchema(MAX_CAPTION_LENGTH), day: daySchema, shapes: shapesSchema };
const sideLengthSchema = Joi.number().integer().min(1).max(MAX_PHOTO_SIZE_PX);
const photoIdsSchema = Joi.array().items(idSchema.optional()).max(1000).unique();

export const photoCommands = {
  createPhoto: defineCommand<PhotoInput>({
    method: 'PUT',
    path: PHOTO_PATH,
    summary: 'Save the record of a photo. Its file is uploaded separately, before or after.',
    access: 'worker',
    inputSchema: Joi.object<PhotoInput, true>({
      ...photoKeySchemas,
      ...editSchemas,
      kind: Joi.string().valid(...PHOTO_KINDS),
      takenAt: instantSchema,
      widthPx: sideLengthSchema,
      heightPx: sideLengthSchema,
      fix: locationFixSchema.allow(null),
    }),
  }),
  updatePhoto: defineCommand<PhotoUpdateInput>({
    method: 'PATCH',
    path: PHOTO_PATH,
    summary: 'Change the caption or shapes of a photo, or as a manager its day.',
    access: 'worker',
    inputSchema: Joi.object<PhotoUpdateInput, true>({ ...photoKeySchemas, ...editSchemas }).fork(
      Object.keys(editSchemas),
      (schema) => schema.optional(),
    ),
  }),
  deletePhoto: defineCommand<PhotoKey>({
    method: 'DELETE',
    path: PHOTO_PATH,
    summary: 'Delete a photo. A worker deletes only their own.',
    access: 'worker',
    inputSchema: Joi.object<PhotoKey, true>(photoKeySchemas),
  }),
  linkPhotos: defineCommand<PhotoLinkInput>({
    method: 'PATCH',
    path: '/photos/:projectId',
    summary: "Link site photos of a log entry's day to that entry, or unlink them. Other photos are skipped.",
    access: 'manager',
    inputSchema: Joi.object<PhotoLinkInput, true>({
      projectId: idSchema,
      logEntryId: idSchema,
      linkedIds: photoIdsSchema,
      unlinkedIds: photoIdsSchema,
    }),
  }),
};

export const photoEndpoints = {
  uploadPhoto: defineEndpoint<PhotoFileKey, UploadReceipt>({
    method: 'PUT',
    path: ORIGINAL_PATH,
    summary: 'Store the file of a photo. A repeated upload keeps the first file.',
    access: 'worker',
    inputSchema: Joi.object<PhotoFileKey, true>(fileKeySchemas),
    fileTransfer: 'upload',
  }),
  downloadPhoto: defineEndpoint<PhotoFileKey, never>({
    method: 'GET',
    path: ORIGINAL_PATH,
    summary: 'Download a photo without its annotation. Everyone but its author gets a copy without metadata.',
    access: 'worker',
    inputSchema: Joi.object<PhotoFileKey, true>(fileKeySchemas),
    fileTransfer: 'download',
  }),
  downloadPhotoRendition: defineEndpoint<RenditionKey, never>({
    method: 'GET',
    path: '/photos/:companyId/:projectId/:id/:shapesHash/:rendition.jpg',
    summary: "Download the file at a photo's annotatedUrl, previewUrl or thumbnailUrl.",
    access: 'worker',
    inputSchema: Joi.object<RenditionKey, true>({
      ...fileKeySchemas,
      shapesHash: Joi.string().hex().max(64),
      rendition: Joi.string().valid(...Object.keys(RENDITION_SIZES_PX)),
    }),
    fileTransfer: 'download',
  }),
};

export function getOriginalUrl({ companyId, projectId, id }: PhotoFileKey): string {
  return buildRequest(photoEndpoints.downloadPhoto, { companyId, projectId, id }).url;
}
