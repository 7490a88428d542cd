/** Gathers what cameras and devices report. A mark works if all of its sources do. */
export const createMarks = () => {
  const sources = {};
  let marks = {};
  return {
    report: ({ name, source, isWorking }) => {
      sources[name] = { ...sources[name], [source]: isWorking };
      marks = { ...marks, [name]: Object.values(sources[name]).every(Boolean) };
    },
    get: () => marks,
  };
};
