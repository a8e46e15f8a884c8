import { z } from 'zod';

const methodSchema = z.enum(['get', 'post', 'put', 'patch', 'delete']);
const operationSchema = z.object({
  security: z.array(z.unknown()).optional(),
  requestBody: z.object({}).optional(),
});
const openApiSchema = z.object({
  paths: z.record(z.string(), z.record(z.string(), operationSchema)),
});

export interface OpenApiRoute {
  method: z.infer<typeof methodSchema>;
  /** With parameters in braces, as in `/v1/follows/{id}`. */
  path: string;
  /** `path` with a random UUID for each parameter. */
  url: string;
  isPublic: boolean;
  hasBody: boolean;
}

export function fillPathParameters(path: string, id: string): string {
  return path.replaceAll(/{\w+}/g, id);
}

/** Lists every route in the OpenAPI document of the server at `url`. */
export async function listRoutes({ url }: { url: string }): Promise<OpenApiRoute[]> {
  const response = await fetch(`${url}/openapi.json`);
  const { paths } = openApiSchema.parse(await response.json());
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security, requestBody }]) => ({
      method: methodSchema.parse(method),
      path,
      url: fillPathParameters(path, crypto.randomUUID()),
      isPublic: security?.length === 0,
      hasBody: requestBody !== undefined,
    })),
  );
}
