exports.API_PORT = process.env.PORT ?? '4000';
