// Lets Node run the app's modules, compiled as they are for the phone: node -r ./scripts/registerBabel.js <file>
require('@babel/register')({ignore: [/node_modules\/(?!d3-)/]});
