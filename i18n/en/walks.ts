export const walks = { title: 'Walks' };

export const walksFailures = {};
