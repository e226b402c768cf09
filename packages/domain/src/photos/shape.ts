import Joi from 'joi';
import { createTextSchema } from '../api/field-schemas';

export const SHAPE_COLORS = ['red', 'yellow', 'white'] as const;

export type ShapeColor = (typeof SHAPE_COLORS)[number];

/** A position in pixels of the upright image, from its top left corner. */
export type Point = [x: number, y: number];

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface StrokeShape {
  type: 'pen' | 'arrow' | 'rectangle';
  color: ShapeColor;
  /** An arrow has its tail and its tip, and a rectangle has two opposite corners. */
  points: [Point, ...Point[]];
}

export interface TextShape {
  type: 'text';
  color: ShapeColor;
  center: Point;
  text: string;
}

export type Shape = StrokeShape | TextShape;

export const MAX_PHOTO_SIZE_PX = 2048;
export const MAX_SHAPE_TEXT_LENGTH = 50;

// Together these two limits keep a command below the 1 MB limit of a JSON body.
export const MAX_SHAPE_COUNT = 150;
export const MAX_STROKE_POINT_COUNT = 500;

const coordinateSchema = Joi.number().integer().min(0).max(MAX_PHOTO_SIZE_PX);
const pointSchema = Joi.array().items(coordinateSchema.optional()).length(2);
const pointsSchema = Joi.array().items(pointSchema.optional());
export const penPointsSchema = pointsSchema.min(1).max(MAX_STROKE_POINT_COUNT);
const colorSchema = Joi.valid(...SHAPE_COLORS);

const shapeSchema = Joi.alternatives(
  Joi.object({ type: 'pen', color: colorSchema, points: penPointsSchema }),
  Joi.object({ type: Joi.valid('arrow', 'rectangle'), color: colorSchema, points: pointsSchema.length(2) }),
  Joi.object({ type: 'text', color: colorSchema, center: pointSchema, text: createTextSchema(MAX_SHAPE_TEXT_LENGTH) }),
);

export const shapesSchema = Joi.array().items<Shape>(shapeSchema.optional()).max(MAX_SHAPE_COUNT);
