// Fails any test in which a native component was given a prop of the wrong type.
const React = require('react');
const { wrongProps } = require('./wrongProps');

const found = new Map();

// React Native's Jest preset makes each native component's element with this, by name.
const { createElement } = React;
React.createElement = (type, props, ...children) => {
  const problems = typeof type === 'string' && props ? wrongProps(type, props) : [];
  for (const problem of problems.filter(text => !found.has(text))) {
    const [, owner] = /mobile\/(src\/[^:]+:\d+)/.exec(React.captureOwnerStack()) ?? [];
    found.set(problem, owner ? `${problem}, from ${owner}` : problem);
  }
  return createElement(type, props, ...children);
};

/** What was found since the last call. */
exports.takeWrongProps = () => {
  const problems = [...found.values()];
  found.clear();
  return problems;
};

afterEach(() => expect(exports.takeWrongProps()).toEqual([]));
