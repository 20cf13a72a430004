# The backend alone. See docs/deploying.md.
FROM node:20-bookworm-slim

WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY contract/package.json contract/
COPY backend/package.json backend/
COPY mobile/package.json mobile/
COPY dev/app/package.json dev/app/
RUN npm ci --omit=dev --workspace backend --workspace contract && npm cache clean --force

COPY contract/src contract/src
COPY backend/catalogue backend/catalogue
COPY backend/migrations backend/migrations
COPY backend/src backend/src

ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
USER node
EXPOSE 4000
# Runs node directly, so that it receives SIGTERM and drains.
CMD ["node", "--import", "tsx", "backend/src/main.ts"]
