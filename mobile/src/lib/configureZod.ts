import { z } from 'zod'

// Neither Hermes nor the web build's security policy lets zod compile its parsers.
z.config({ jitless: true })
