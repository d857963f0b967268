// Type-checks the benchmarks and scripts. Plain `tsc` would also check the tests' builders, which
// they import and which carry no annotations.
import ts from 'typescript';
import { root } from './project.js';

const { config } = ts.readConfigFile(`${root}tsconfig.json`, ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, root);
const program = ts.createProgram(fileNames, options);
const problems = fileNames.flatMap((name) =>
  ts.getPreEmitDiagnostics(program, program.getSourceFile(name)),
);

process.stdout.write(ts.formatDiagnostics(problems, ts.createCompilerHost(options)));
process.exitCode = problems.length ? 1 : 0;
