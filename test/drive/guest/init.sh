#!/bin/busybox sh
# The guest's first process. When it ends, the kernel panics and QEMU exits.
set -e
/bin/busybox --install -s /bin
export PATH=/bin
mkdir -p /proc /mnt/primary /mnt/secondary
mount -t proc proc /proc
mount -t devtmpfs devtmpfs /dev
for module in /modules/*; do insmod "$module"; done

for tag in usr node checkout input; do
  mkdir "/$tag"
  mount -t 9p -o ro,trans=virtio,cache=loose,msize=512000 "$tag" "/$tag"
done
ln -s /usr/lib /usr/lib64 /

# On a slow host, periodic writeback would save what a command forgot to sync.
sysctl -qw vm.dirty_writeback_centisecs=0

exec 3<>/dev/ttyS1
stty raw -echo <&3
# The pipe keeps the CLI from drawing progress bars on the console.
/node/node /input/agent.cjs 2>&1 | cat
