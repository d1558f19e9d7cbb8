import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** What limits count by. A whole IPv6 /64 is one address, since one device can use all of it. */
export const clientAddress = (request: FastifyRequest) => normalizeIP(request.ip);
