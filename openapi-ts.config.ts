import { defineConfig } from '@hey-api/openapi-ts';

/** No write under these tags changes a name, a rating or who may be named in a match. */
const TAGS_KEEPING_PEOPLE = ['challenges', 'fixtures', 'ladders', 'notifications', 'rivals', 'streak', 'tournaments'];

export default defineConfig({
  input: './server/openapi.yaml',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/sdk', validator: { response: true } },
    { name: 'zod', dates: { offset: true }, requests: false },
    {
      name: '@tanstack/react-query',
      mutationOptions: {
        meta: ({ tags = [] }) => ({ keepsPeople: tags.some((tag) => TAGS_KEEPING_PEOPLE.includes(tag)) }),
      },
    },
  ],
});
