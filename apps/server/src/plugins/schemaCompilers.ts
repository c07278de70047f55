import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Validates requests and responses with their Zod schemas. A response loses undeclared fields. */
export function registerSchemaCompilers(server: FastifyInstance): void {
  server.setValidatorCompiler(validatorCompiler);

  // The type provider's serializer calls `encode`, which `z.compile` does not accelerate.
  server.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiledSchema: z.ZodType | undefined;
    return (response) => {
      compiledSchema ??= z.compile(schema);
      return JSON.stringify(compiledSchema.parse(response));
    };
  });
}
