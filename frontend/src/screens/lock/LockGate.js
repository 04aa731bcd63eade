const LockGate = ({ children }) => children;

export default LockGate;
